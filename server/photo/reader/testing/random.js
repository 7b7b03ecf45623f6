import { createHash } from 'node:crypto';

/** Choices that are the same for the same seed. */
export function seeded(seed) {
  let count = 0;
  const next = () =>
    createHash('sha256').update(`${seed}/${count++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (least, most) => least + next() * (most - least);
  const whole = (least, most) => Math.floor(between(least, most + 1));
  return {
    between,
    whole,
    chance: (odds) => next() < odds,
    pick: (items) => items[whole(0, items.length - 1)],
  };
}
