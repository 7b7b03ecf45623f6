/** Two touches on the middle of a control, the second on whatever is there by then. */
export async function doubleTap(control) {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  // Both are sent on time, however long the page takes over the first.
  await Promise.all([tap(), page.waitForTimeout(180).then(tap)]);
}
