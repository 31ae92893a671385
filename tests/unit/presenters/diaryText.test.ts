import '@/translations/i18n';

import { formatSourceTitle } from '@/presenters/diaryText';

import { buildFoodTrial } from '../../../dev/fixtures/trials';
import { createRecord } from '../../support/recordFactory';

test.each([
  ['intro', 'Salmon', 'Salmon trial'],
  ['ladder', 'Milk', 'Milk ladder'],
  ['ladder', 'Milk ladder', 'Milk ladder'],
])('the source title of the %s "%s" is "%s"', (kind, food, expected) => {
  const trial = createRecord(buildFoodTrial({ id: 'trial', childId: 'ada' }, food, { kind }));

  expect(formatSourceTitle(trial)).toBe(expected);
});
