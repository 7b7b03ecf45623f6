const [TAB, LF, CR, SPACE] = [9, 10, 13, 32];

/** Joins folded lines before they are decoded, since some programs fold inside a character. */
export function unfoldBytes(bytes) {
  const joined = new Uint8Array(bytes.length);
  let length = 0;
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index];
    if ((byte === SPACE || byte === TAB) && bytes[index - 1] === LF) {
      while (joined[length - 1] === LF || joined[length - 1] === CR) length--;
    } else joined[length++] = byte;
  }
  return joined.subarray(0, length);
}
