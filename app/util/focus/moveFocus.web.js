export const moveFocus = (view) => view.focus({ preventScroll: true });
