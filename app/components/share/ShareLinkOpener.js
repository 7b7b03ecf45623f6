export default function ShareLinkOpener() {
  return null;
}
