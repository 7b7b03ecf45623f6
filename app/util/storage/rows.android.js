import AsyncStorage from '@react-native-async-storage/async-storage';

// Android writes a row of any size, but cannot read one past 2 MB. So a long text is stored in
// pieces, and its own row holds only their number. A character of a string takes up to 3 bytes.
const PIECE_LENGTH = 500_000;
const IN_PIECES = 'pieces:';

const pieceKey = (key, index) => `piece/${index}/${key}`;

function cut(text) {
  const pieces = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + PIECE_LENGTH;
    // Half an emoji would not survive as UTF-8.
    if (text.codePointAt(end - 1) > 0xffff) end += 1;
    pieces.push(text.slice(start, end));
  }
  return pieces;
}

async function removePieces(key, kept) {
  const stored = new Set(await AsyncStorage.getAllKeys());
  const stale = [];
  for (let index = kept; stored.has(pieceKey(key, index)); index += 1) {
    stale.push(pieceKey(key, index));
  }
  if (stale.length) await AsyncStorage.multiRemove(stale);
}

/** The part of AsyncStorage that the app uses. */
export const rows = {
  getAllKeys: () => AsyncStorage.getAllKeys(),

  async getItem(key) {
    const text = await AsyncStorage.getItem(key);
    if (!text?.startsWith(IN_PIECES)) return text;
    const length = Number(text.slice(IN_PIECES.length));
    const pieces = await AsyncStorage.multiGet(
      Array.from({ length }, (_, at) => pieceKey(key, at)),
    );
    return pieces.map(([, piece]) => piece).join('');
  },

  async setItem(key, text) {
    if (text.length <= PIECE_LENGTH) {
      await AsyncStorage.setItem(key, text);
      return removePieces(key, 0);
    }
    const pieces = cut(text).map((piece, index) => [pieceKey(key, index), piece]);
    // One transaction, so a killed app leaves the old text or the new one.
    await AsyncStorage.multiSet([[key, IN_PIECES + pieces.length], ...pieces]);
    return removePieces(key, pieces.length);
  },

  async removeItem(key) {
    await AsyncStorage.removeItem(key);
    await removePieces(key, 0);
  },
};
