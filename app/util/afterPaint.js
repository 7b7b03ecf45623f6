import { AppState } from 'react-native';

/**
 * Resolves once the next frame is drawn, for work that the user should not have to wait for. An
 * app that is not in front draws no frames, so it waits for none.
 */
export async function afterPaint() {
  if (AppState.currentState !== 'active') return;
  let leaving;
  await new Promise((resolve) => {
    leaving = AppState.addEventListener('change', resolve);
    requestAnimationFrame(() => setTimeout(resolve));
  });
  leaving.remove();
}
