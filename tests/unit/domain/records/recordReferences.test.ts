import { mapReferences } from '@/domain/records/recordReferences';

const ENVELOPE = {
  id: 'record',
  childId: 'ada',
  parentId: null,
  updatedAt: '2027-01-01T00:00:00.000Z',
  changeTag: 'tag',
  ancestorTags: [],
  deleted: false,
};

function addSuffixes(recordType: string, fields: object) {
  return mapReferences({ ...ENVELOPE, recordType, ...fields }, id => `${id}-r1`);
}

test('maps a declared reference inside nested lists', () => {
  const result = { lines: [{ warnings: [{ childId: 'theo' }] }] };

  expect(addSuffixes('recipe', { result }).result).toEqual({
    lines: [{ warnings: [{ childId: 'theo-r1' }] }],
  });
});

test('ignores an undeclared field whose name ends in Id', () => {
  expect(addSuffixes('doseLog', { batchId: 'A17' })).toEqual({});
});
