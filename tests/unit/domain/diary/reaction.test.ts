import {
  createBlankReaction,
  getLatestInstantAt,
  isReactionIncomplete,
} from '@/domain/diary/reaction';

const COMPLETE_REACTION = {
  ...createBlankReaction('2026-03-10T12:00:00.000Z'),
  symptoms: ['fewHives'],
  severity: 'mild',
  outcome: 'Settled',
};

test.each([
  [{}, false],
  [{ symptoms: [], notes: 'Arched her back' }, false],
  [{ symptoms: [] }, true],
  [{ severity: null }, true],
  [{ outcome: '' }, true],
])('isReactionIncomplete with %j is %s', (fields, expected) => {
  expect(isReactionIncomplete({ ...COMPLETE_REACTION, ...fields })).toBe(expected);
});

test.each([
  ['00:30', '2026-03-10T00:30'],
  ['23:30', '2026-03-09T23:30'],
])('the latest %s before 01:00 on 10 March is %s', (timeOfDay, expected) => {
  const maxInstant = new Date('2026-03-10T01:00').toISOString();

  expect(getLatestInstantAt(timeOfDay, maxInstant)).toBe(new Date(expected).toISOString());
});
