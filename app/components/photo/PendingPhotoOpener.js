export default function PendingPhotoOpener() {
  return null;
}
