import { useEffect } from 'react';

/** Hides the browser's own bars while mounted. Where it refuses, the window is all there is. */
export function useFullScreen() {
  useEffect(() => {
    document.documentElement.requestFullscreen?.().catch(() => {});
    return () => {
      if (document.fullscreenElement) document.exitFullscreen();
    };
  }, []);
}
