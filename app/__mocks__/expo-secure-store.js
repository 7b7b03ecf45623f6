const items = new Map();

/** While it is locked, iOS's keychain throws, and so does Android's Keystore while it is busy. */
export const keychain = { isLocked: false };

const whenUnlocked =
  (action) =>
  async (...input) => {
    if (keychain.isLocked) throw new Error('User interaction is not allowed.');
    return action(...input);
  };

export const getItemAsync = jest.fn(whenUnlocked((key) => items.get(key) ?? null));
export const setItemAsync = whenUnlocked((key, value) => void items.set(key, value));
export const deleteItemAsync = whenUnlocked((key) => void items.delete(key));
