import { buildDoseShifts } from '@/domain/diary/reactionDoses';

import { buildDoseLog } from '../../../../dev/fixtures/medicines';
import { createRecord } from '../../../support/recordFactory';

const NOON = '2026-03-10T12:00:00.000Z';

function getShiftedTimes(occurredAt, doseTimes) {
  const doses = doseTimes.map(time => createRecord(buildDoseLog('ada', new Date(time))));
  return buildDoseShifts(
    doses,
    { previousOccurredAt: NOON, occurredAt },
    new Date('2026-03-12T12:00Z')
  ).map(change => change.fields.givenAt);
}

test('doses keep their intervals from a backdated entry', () => {
  expect(
    getShiftedTimes('2026-01-05T09:00:00.000Z', ['2026-03-10T12:08Z', '2026-03-10T12:14Z'])
  ).toEqual(['2026-01-05T09:08:00.000Z', '2026-01-05T09:14:00.000Z']);
});

test('a correction of minutes moves no dose', () => {
  expect(getShiftedTimes('2026-03-10T11:40:00.000Z', ['2026-03-10T12:08Z'])).toEqual([]);
});

test('a dose is never moved into the future', () => {
  expect(getShiftedTimes('2026-03-12T11:58:00.000Z', ['2026-03-10T12:08Z'])).toEqual([
    '2026-03-12T12:00:00.000Z',
  ]);
});
