import { getRecordRules, RECORD_DEFINITIONS, RECORD_TYPES } from '@/schemas/records';

test('the revivable types are those of format 1', () => {
  const revivableTypes = RECORD_TYPES.filter(
    recordType => getRecordRules(recordType).deletionRule === 'revivable'
  );

  expect(new Set(revivableTypes)).toEqual(
    new Set(['allergy', 'contact', 'medicine', 'doseLog', 'trialEntry', 'ladderStep', 'oitDose'])
  );
});

describe.each(RECORD_TYPES)('%s', recordType => {
  test('is defined under the name that its schema requires', () => {
    expect(RECORD_DEFINITIONS[recordType].schema).toHaveProperty(
      'shape.recordType.value',
      recordType
    );
  });

  test('has an upgrade function exactly when its version is above 1', () => {
    const { version, upgradeRecord } = getRecordRules(recordType);

    expect(upgradeRecord !== undefined).toBe(version > 1);
  });

  test('lists each field in at most one merge unit', () => {
    const { fieldGroups = [], entryFields = [] } = getRecordRules(recordType).mergeUnits ?? {};
    const fields = [...fieldGroups.flat(), ...entryFields];

    expect(fields).toEqual([...new Set(fields)]);
  });
});
