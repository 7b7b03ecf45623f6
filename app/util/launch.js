let finish;
const launched = new Promise((resolve) => (finish = resolve));

/** Call once the first screen is mounted. The launch is over when its frame has been painted. */
export const finishLaunch = () => requestAnimationFrame(() => setTimeout(finish));

/** Runs `work` after the launch, in a task of its own. With no screen, it never runs. */
export const afterLaunch = (work) => void launched.then(() => setTimeout(work));
