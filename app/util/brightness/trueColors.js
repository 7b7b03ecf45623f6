/** What keeps a view out of iOS's Smart Invert. The app's theme turns Android's force dark off. */
export const TRUE_COLORS = { props: { accessibilityIgnoresInvertColors: true }, style: null };
