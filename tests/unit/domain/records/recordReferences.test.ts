import { mapRecordIds } from '@/domain/records/recordReferences';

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
  return mapRecordIds({ ...ENVELOPE, recordType, ...fields }, id => `${id}-r1`);
}

test('maps the id, the owner and the photo names', () => {
  expect(addSuffixes('reaction', { photoNames: ['record.rash.jpg'] })).toMatchObject({
    id: 'record-r1',
    childId: 'ada-r1',
    parentId: null,
    photoNames: ['record-r1.rash.jpg'],
  });
});

test('maps a declared reference inside nested lists', () => {
  const result = { lines: [{ warnings: [{ childId: 'theo' }] }] };

  expect(addSuffixes('recipe', { result }).result).toEqual({
    lines: [{ warnings: [{ childId: 'theo-r1' }] }],
  });
});

test('leaves an undeclared field whose name ends in Id', () => {
  expect(addSuffixes('doseLog', { batchId: 'A17' }).batchId).toBe('A17');
});
