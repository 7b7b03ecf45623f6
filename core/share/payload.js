import CRC32 from 'crc-32';
import { fromUint8Array, toUint8Array } from 'js-base64';
import { Inflate, deflateRaw } from 'pako';
import { CodedError } from '../errors.js';
import { LIMITS } from '../timetable/schema.js';
import { DICTIONARY } from './dictionary.js';

// A payload is the format mark, then base64url of: the CRC-32 of a deflate stream, and that stream.
export const FORMAT_MARK = '1';
const CHECKSUM_BYTES = 4;

export function packPayload(text) {
  // The classic hash also finds three-byte matches: one Korean or Japanese character.
  const stream = deflateRaw(text, { level: 9, dictionary: DICTIONARY, legacyHash: true });
  const bytes = new Uint8Array(CHECKSUM_BYTES + stream.length);
  new DataView(bytes.buffer).setInt32(0, CRC32.buf(stream), true);
  bytes.set(stream, CHECKSUM_BYTES);
  // Chat apps leave a closing "-" or "_" out of a link, so a filler follows it.
  return FORMAT_MARK + fromUint8Array(bytes, true).replace(/[-_]$/, '$&A');
}

/** Inflates up to the stream's own end, and says how many bytes of `input` that was. */
function inflateWithinLimit(input) {
  const inflater = new Inflate({ raw: true, dictionary: DICTIONARY });
  let progress;
  inflater.onStart = (stream) => (progress = stream);
  inflater.onData = (chunk) => {
    if (progress.total_out > LIMITS.fileBytes) throw new CodedError('linkTooLarge');
    inflater.chunks.push(chunk);
  };
  if (!inflater.push(input, true)) throw new CodedError('damagedLink');
  return { inflated: inflater.result, streamLength: progress.total_in };
}

/** Whatever follows the payload is ignored, so it may run on into the words of a message. */
export function unpackPayload(payload) {
  const base64 = payload.slice(FORMAT_MARK.length);
  const bytes = toUint8Array(base64.padEnd(Math.ceil(base64.length / 4) * 4, 'A'));
  const rest = bytes.subarray(CHECKSUM_BYTES);
  const { inflated, streamLength } = inflateWithinLimit(rest);
  const checksum = new DataView(bytes.buffer, bytes.byteOffset).getInt32(0, true);
  if (checksum !== CRC32.buf(rest.subarray(0, streamLength))) throw new CodedError('damagedLink');
  return new TextDecoder().decode(inflated);
}
