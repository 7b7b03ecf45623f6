/** For `addInitScript`. Notes the end of the first frame with a lesson in it. */
export function watchForWeek() {
  window.painted = new Promise((done) => {
    function check() {
      if (!document.querySelector('[data-testid=event-block]')) return requestAnimationFrame(check);
      const finish = () => done(performance.now());
      globalThis.scheduler.postTask(finish, { priority: 'user-blocking' });
    }
    requestAnimationFrame(check);
  });
}

/** The bytes of every request that began before that frame ended. */
export async function bytesBeforeWeek(page) {
  await page.waitForLoadState('networkidle');
  return page.evaluate(async () => {
    const painted = await window.painted;
    return performance
      .getEntries()
      .filter(({ startTime, transferSize }) => transferSize && startTime < painted)
      .reduce((sum, { transferSize }) => sum + transferSize, 0);
  });
}
