/** A phone ends an app without letting it ask. */
export function useAskBeforeUnload() {}
