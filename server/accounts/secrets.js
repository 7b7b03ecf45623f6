import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { busy } from '../http/errors.js';

/** One of OWASP's equivalent settings, the one that takes 16 MB. Each hash names its own. */
const COST = { N: 2 ** 14, r: 8, p: 5 };

// Node has four threads for this and for reading files, so a class signing up would stall the page.
const twoAtATime = pLimit(2);
const MOST_WAITING = 200;

function derive(password, salt, cost) {
  if (twoAtATime.pendingCount >= MOST_WAITING) throw busy();
  return twoAtATime(() => promisify(scrypt)(password, salt, 32, cost));
}

export const randomText = (bytes) => randomBytes(bytes).toString('base64url');

/** For tokens and recovery codes, which are too random to guess and so need no slow hash. */
export const digest = (secret) => createHash('sha256').update(secret).digest('base64url');

export async function hashPassword(password) {
  const salt = randomText(16);
  const key = await derive(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');
}

/** Takes as long for an account that does not exist. */
export async function passwordMatches(password, hash) {
  if (!hash) return hashPassword(password).then(() => false);
  const [, N, r, p, salt, key] = hash.split('$');
  const tried = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(tried, Buffer.from(key, 'base64url'));
}

// No 0, 1, I or O, which are misread on paper.
const CODE_LETTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export function newRecoveryCode() {
  const letters = Array.from({ length: 20 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]);
  return letters.join('').match(/.{4}/g).join('-');
}

export const hashRecoveryCode = (code) => digest(code.toUpperCase().replace(/[^A-Z\d]/g, ''));
