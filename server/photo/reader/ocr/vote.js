import { groupBy } from '#core';
import { best, sum } from '#core/numbers.js';
import { meanConfidence } from './reading.js';

// The share of its confidence that a character would lose if every vote were against it.
const DISSENT = 0.3;

/** The group of equal `keyOf` with most weight behind it, and its `share` of all the weight. */
function elect(voters, keyOf, confidenceOf) {
  const weigh = (group) => sum(group.map((voter) => confidenceOf(voter) ** 4));
  const winners = best([...groupBy(voters, keyOf).values()], weigh);
  return { winners, share: weigh(winners) / weigh(voters) || 0 };
}

/** Lets several readings of one line vote, first on its length and then on each character. */
export function consensus(readings) {
  const alike = elect(readings, ({ length }) => length, meanConfidence);
  const sureness = ({ confidence }) => confidence;
  return alike.winners[0].map((_, index) => {
    const votes = alike.winners.map((reading) => reading[index]);
    const { winners, share } = elect(votes, ({ text }) => text, sureness);
    const surest = best(winners, sureness);
    return { ...surest, confidence: surest.confidence * (1 - DISSENT * (1 - share * alike.share)) };
  });
}
