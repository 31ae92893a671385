import { sortBySeverity } from '@/domain/children/childProfile';

import { buildAllergy } from '../../../../dev/fixtures/children';
import { createRecord } from '../../../support/recordFactory';

test('confirmed allergies precede unconfirmed ones, most severe first', () => {
  const allergies = [
    buildAllergy('ada', 'fish', { severity: 'anaphylaxisRisk', confirmed: false }),
    buildAllergy('ada', 'soy', { severity: 'mild' }),
    buildAllergy('ada', 'egg', { severity: 'severe' }),
  ].map(createRecord);

  expect(sortBySeverity(allergies).map(allergy => allergy.allergenKey)).toEqual([
    'egg',
    'soy',
    'fish',
  ]);
});
