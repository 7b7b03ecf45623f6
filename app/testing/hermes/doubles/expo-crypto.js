export const getRandomBytes = (length) => new Uint8Array(length).map(() => Math.random() * 256);
