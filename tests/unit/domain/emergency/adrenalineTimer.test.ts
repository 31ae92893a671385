import { getAdrenalineTimer } from '@/domain/emergency/adrenalineTimer';

import { buildDoseLog } from '../../../../dev/fixtures/medicines';
import { createRecord } from '../../../support/recordFactory';

function parseTime(timeOfDay: string) {
  return new Date(`2027-03-10T${timeOfDay}`);
}

function createDose(timeOfDay: string, isConfirmedSeparate = false) {
  return createRecord<'doseLog'>(
    buildDoseLog('ada', parseTime(timeOfDay), { isAdrenaline: true, isConfirmedSeparate })
  );
}

const NOW = parseTime('12:04');
const FIRST_DOSE = createDose('12:00');

test.each([
  ['two minutes later', createDose('12:02:00')],
  ['over 30 seconds in the future', createDose('12:04:31')],
])('a dose %s is a possible duplicate', (_description, dose) => {
  expect(getAdrenalineTimer([FIRST_DOSE, dose], NOW)).toEqual({
    dose: FIRST_DOSE,
    possibleDuplicates: [dose],
    promptAt: parseTime('12:05'),
  });
});

test.each([
  ['over two minutes later', createDose('12:02:01')],
  ['30 seconds in the future', createDose('12:04:30')],
  ['with isConfirmedSeparate', createDose('12:01', true)],
])('a dose %s counts as the second dose', (_description, dose) => {
  expect(getAdrenalineTimer([FIRST_DOSE, dose], NOW)).toEqual({
    dose,
    possibleDuplicates: [],
    promptAt: null,
  });
});
