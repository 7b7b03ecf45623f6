const rows = new Map();

export default {
  getAllKeys: async () => [...rows.keys()],
  getItem: async (key) => rows.get(key) ?? null,
  setItem: async (key, text) => void rows.set(key, text),
  removeItem: async (key) => void rows.delete(key),
  clear: async () => rows.clear(),
};
