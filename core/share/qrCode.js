import levels from 'qrcode/lib/core/error-correction-level.js';
import qr from 'qrcode/lib/core/qrcode.js';
import versions from 'qrcode/lib/core/version.js';
import { utf8Length } from '../text.js';

const MOST_BYTES = 2500;
const STRONGEST_FIRST = ['H', 'Q', 'M', 'L'];

/** The white border that scanners need on every side, in modules. */
export const QUIET_MODULES = 4;

/** Compressed data looks random under any mask, and trying all eight takes ten times as long. */
export const QR_MASK = 2;

function drawMatrix(link, version, errorCorrectionLevel) {
  // Given plain text, the encoder searches for runs of digits, which base64 does not have.
  const segments = [{ data: link, mode: 'byte' }];
  const { modules } = qr.create(segments, { version, errorCorrectionLevel, maskPattern: QR_MASK });
  const { size, data } = modules;
  return Array.from({ length: size }, (_, row) => data.subarray(row * size, (row + 1) * size));
}

/**
 * The smallest QR code that holds `link`, at the highest error correction that does not make it
 * denser; `null` when the link is too large for a code. In `matrix`'s rows, 1 is a dark module.
 */
export function makeQrCode(link) {
  const bytes = utf8Length(link);
  if (bytes > MOST_BYTES) return null;
  for (let version = 1; ; version++) {
    const level = STRONGEST_FIRST.find(
      (name) => versions.getCapacity(version, levels[name]) >= bytes,
    );
    if (level) return { link, version, level, matrix: drawMatrix(link, version, level) };
  }
}
