import type { BaseRecord } from '@/schemas/recordEnvelope';

type QueriedRecord = Pick<BaseRecord, 'conflicts'>;

/**
 * Returns `record`, followed by one copy for each other live value of `fieldNames`. Fields of one
 * merge unit, such as a dose and its measured amount, change together.
 */
export function getRecordVariants<TRecord extends QueriedRecord>(
  record: TRecord,
  fieldNames: (keyof TRecord)[]
): TRecord[] {
  const serializeFields = (variant: TRecord): string =>
    JSON.stringify(fieldNames.map(name => variant[name]));
  const variants = [record];
  for (const { fields } of record.conflicts?.flatMap(conflict => conflict.options) ?? []) {
    const variant = { ...record, ...fields };
    if (!variants.map(serializeFields).includes(serializeFields(variant))) {
      variants.push(variant);
    }
  }
  return variants;
}

/** Returns the live values of `fieldName`, the record's own first. More than one is a conflict. */
export function getFieldValues<TRecord extends QueriedRecord, TName extends keyof TRecord>(
  record: TRecord,
  fieldName: TName
): TRecord[TName][] {
  return getRecordVariants(record, [fieldName]).map(variant => variant[fieldName]);
}
