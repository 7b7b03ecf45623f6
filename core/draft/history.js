import { correctDraft } from './corrections.js';

// Drafts share their unchanged rows, so a long history is cheap and needs no limit.
export const startHistory = (draft) => ({ past: [], draft, future: [] });

export const addCorrection = ({ past, draft }, correction) => ({
  past: [...past, draft],
  draft: correctDraft(draft, correction),
  future: [],
});

export function undoCorrection(history) {
  const { past, draft, future } = history;
  if (!past.length) return history;
  return { past: past.slice(0, -1), draft: past.at(-1), future: [draft, ...future] };
}

export function redoCorrection(history) {
  const { past, draft, future } = history;
  if (!future.length) return history;
  return { past: [...past, draft], draft: future[0], future: future.slice(1) };
}
