export default function ResumeDraftNotice() {
  return null;
}
