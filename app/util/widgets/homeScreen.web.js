// A browser has no home screen. It shows only the preview.
export const HOME_SCREEN = 'web';

export async function publishSnapshot() {}

export function answerRefreshes() {}
