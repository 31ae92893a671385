import { groupTestResults } from '@/domain/clinic/testSeries';

import { buildTestResult } from '../../../../dev/fixtures/clinic';
import { createRecord } from '../../../support/recordFactory';

function getSeriesLengths(fieldsList) {
  const results = fieldsList.map(fields =>
    createRecord(buildTestResult('ada', '2026-01-01', fields))
  );
  return groupTestResults(results).map(({ seriesList }) => seriesList.map(series => series.length));
}

test('spellings of one food and component share a series', () => {
  expect(
    getSeriesLengths([
      { food: 'Peanut', component: 'Ara h 2' },
      { food: 'peanuts', component: 'ara h2' },
    ])
  ).toEqual([[2]]);
});

test('each kind of test and each component has its own series', () => {
  expect(getSeriesLengths([{}, { kind: 'skinPrick' }, { component: 'Casein' }])).toEqual([
    [1, 1, 1],
  ]);
});

test('egg white and egg yolk are separate foods', () => {
  expect(getSeriesLengths([{ food: 'Egg white' }, { food: 'Egg yolk' }])).toEqual([[1], [1]]);
});
