import QRCode from 'qrcode';
import { utf8Length } from '../text.js';

/**
 * @typedef {object} QrCode
 * @property {string} link
 * @property {object[]} segments The link as the encoder takes it.
 * @property {'L' | 'M' | 'Q' | 'H'} level How much error correction it has.
 * @property {number} version
 * @property {number} modules Its width, without the margin.
 */

const MOST_BYTES = 2500;

/** The white border that scanners need on every side, in modules. */
export const QUIET_MODULES = 4;

/**
 * The smallest QR code that holds `link`, at the highest error correction that does not make it
 * denser; null when the link is too large for a code.
 * @returns {QrCode | null}
 */
export function makeQrCode(link) {
  if (utf8Length(link) > MOST_BYTES) return null;
  // Given plain text, the encoder searches for runs of digits, which base64 does not have.
  const segments = [{ data: link, mode: 'byte' }];
  // Only the size is wanted here, and any mask gives the same.
  const encode = (errorCorrectionLevel, version) =>
    QRCode.create(segments, { errorCorrectionLevel, version, maskPattern: 0 });
  const smallest = encode('L');
  const fits = (level) => {
    try {
      return encode(level, smallest.version);
    } catch {
      return false;
    }
  };
  const level = ['H', 'Q', 'M'].find(fits) ?? 'L';
  return { link, segments, level, version: smallest.version, modules: smallest.modules.size };
}
