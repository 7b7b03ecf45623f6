const subscribe = () => ({ remove() {} });

export const Platform = { OS: process.env.PHONE_OS };
export const AppState = { currentState: 'active', addEventListener: subscribe };
export const Linking = { addEventListener: subscribe };
export const PixelRatio = { getFontScale: () => 1 };
