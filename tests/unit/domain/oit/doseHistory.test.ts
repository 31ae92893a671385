import { isDoseTakenWithoutReaction, summarizeDoseHistory } from '@/domain/oit/doseHistory';
import type { OitDose } from '@/schemas/oit';

const givenDose = { status: 'given', reaction: null } as OitDose;
const partialReactionDose = { status: 'partial', reaction: 'Hives' } as OitDose;
const skippedDose = { status: 'skipped', reaction: null } as OitDose;

test.each([
  [givenDose, true],
  [partialReactionDose, false],
  [skippedDose, false],
])('isDoseTakenWithoutReaction of %j is %s', (dose, expected) => {
  expect(isDoseTakenWithoutReaction(dose)).toBe(expected);
});

describe('summarizeDoseHistory', () => {
  const history = summarizeDoseHistory([givenDose, skippedDose, partialReactionDose]);

  test('lists given and partial doses as taken', () => {
    expect(history.takenDoses).toEqual([givenDose, partialReactionDose]);
  });

  test('lists the doses with a reaction', () => {
    expect(history.reactionDoses).toEqual([partialReactionDose]);
  });

  test('counts the skipped doses', () => {
    expect(history.skippedCount).toBe(1);
  });
});
