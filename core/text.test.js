import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from './testing/arbitraries.js';
import { countCharacters, cutText } from './text.js';

const skip = !Intl.Segmenter && 'it checks against Intl.Segmenter, which Hermes lacks';

test('a cut never leaves part of an emoji or a letter', { skip }, () => {
  const wholes = fc.constantFrom('a', '한', '𠮷', '🎻', '👩‍👩‍👧', '👍🏽', '🇰🇷', '🇯🇵', '❤️', 'q̃');
  const segments = (text) => [...new Intl.Segmenter().segment(text)].map((part) => part.segment);
  fc.assert(
    fc.property(fc.array(wholes), fc.nat(20), (parts, limit) => {
      const cut = segments(cutText(parts.join(''), limit));
      assert.deepEqual(cut, parts.slice(0, cut.length));
      assert.ok(countCharacters(cut.join('')) <= limit);
      const oneMore = parts.slice(0, cut.length + 1).join('');
      assert.ok(cut.length === parts.length || countCharacters(oneMore) > limit);
    }),
    SEEDED,
  );
});
