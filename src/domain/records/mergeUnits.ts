import { baseRecordSchema, type StoredRecord } from '@/schemas/recordEnvelope';
import { getRecordRules } from '@/schemas/records';

import { computeDigest, isEqualValue } from './digest';

/** Values by unit key: `field`, `field+field` for a group, `field.key` or `field[key]` for an entry. */
export type UnitValues = Map<string, unknown>;

/** Holds `true` for a deletion that a later edit overrode. It has no field. */
export const DELETION_UNIT_KEY = 'deleted';

const OWNER_FIELDS = ['childId', 'parentId', 'mergedIntoId'];

export const OWNER_UNIT_KEY = OWNER_FIELDS.join('+');

/** True for a field that a caller supplies, as opposed to one that the repository assigns. */
export function isContentField(name: string): boolean {
  return (
    name === 'photoNames' || (name !== 'versions' && !Object.hasOwn(baseRecordSchema.shape, name))
  );
}

function getFieldGroups(recordType: string): string[][] {
  return [OWNER_FIELDS, ...(getRecordRules(recordType).mergeUnits?.fieldGroups ?? [])];
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** True for the value of a field that nobody has filled in. */
export function isBlankValue(value: unknown): boolean {
  return isObject(value) ? Object.values(value).every(isBlankValue) : !value && value !== 0;
}

export function getUnitFieldNames(unitKey: string): string[] {
  return unitKey.split(/[.[]/, 1)[0]!.split('+');
}

export function isListEntryKey(unitKey: string): boolean {
  return /^\w+\[/.test(unitKey);
}

export function isMergedByEntry(recordType: string, fieldName: string): boolean {
  const { entryFields = [], entryCodecs = {} } = getRecordRules(recordType).mergeUnits ?? {};
  return entryFields.includes(fieldName) || Object.hasOwn(entryCodecs, fieldName);
}

/** True for a unit that is never a conflict: the owner, a list's order, or a computed field. */
export function isAutomaticUnit(recordType: string, unitKey: string): boolean {
  const { hasOnlyAutomaticUpdates = false, mergeUnits = {} } = getRecordRules(recordType);
  const { automaticFields = [], entryFields = [] } = mergeUnits;
  return (
    hasOnlyAutomaticUpdates ||
    entryFields.includes(unitKey) ||
    getUnitFieldNames(unitKey).every(name => [...OWNER_FIELDS, ...automaticFields].includes(name))
  );
}

function getItemKey(item: unknown): string {
  const key = isObject(item) ? item.id : item;
  return typeof key === 'string' ? key : computeDigest(item);
}

function splitMap(fieldName: string, map: object): [string, unknown][] {
  return Object.entries(map).map(([key, value]) => [`${fieldName}.${key}`, value]);
}

/** The unit that has the field's own name holds a list's order, or an empty map. */
function splitEntryField(fieldName: string, value: unknown): [string, unknown][] {
  if (Array.isArray(value)) {
    return [
      [fieldName, value.map(getItemKey)],
      ...value.map((item): [string, unknown] => [`${fieldName}[${getItemKey(item)}]`, item]),
    ];
  }
  return isObject(value) ? [[fieldName, {}], ...splitMap(fieldName, value)] : [[fieldName, value]];
}

export function splitUnits(record: StoredRecord): UnitValues {
  const { entryFields = [], entryCodecs = {} } = getRecordRules(record.recordType).mergeUnits ?? {};
  const groups = getFieldGroups(record.recordType);
  const groupedNames = groups.flat();

  function splitField([name, value]: [string, unknown]): [string, unknown][] {
    if (Object.hasOwn(entryCodecs, name)) {
      return splitMap(name, entryCodecs[name]!.toEntries(value));
    }
    return entryFields.includes(name) ? splitEntryField(name, value) : [[name, value]];
  }

  return new Map([
    ...groups.map((names): [string, unknown] => [names.join('+'), pickFields(record, names)]),
    ...Object.entries(record)
      .filter(([name]) => isContentField(name) && !groupedNames.includes(name))
      .flatMap(splitField),
  ]);
}

/** Returns the defined fields of `source` among `fieldNames`. */
export function pickFields(source: object, fieldNames: string[]): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(source).filter(
      ([name, value]) => fieldNames.includes(name) && value !== undefined
    )
  );
}

/** The live values of each unit, with the one to show first. */
type LiveValues = Map<string, unknown[]>;

function listEntries(liveValues: LiveValues, keyPrefix: string): [string, unknown][] {
  return [...liveValues]
    .filter(([key, [value]]) => key.startsWith(keyPrefix) && value !== undefined)
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([key, [value]]) => [key.slice(keyPrefix.length), value]);
}

function joinEntryField(fieldName: string, liveValues: LiveValues): unknown {
  const mapEntries = listEntries(liveValues, `${fieldName}.`);
  if (mapEntries.length > 0) {
    return Object.fromEntries(mapEntries);
  }
  const orders = liveValues.get(fieldName) ?? [];
  const items = new Map<unknown, unknown>(
    listEntries(liveValues, `${fieldName}[`).map(([, item]) => [getItemKey(item), item])
  );
  if (items.size === 0 && !Array.isArray(orders[0])) {
    return orders[0];
  }
  // The oldest order comes first, so that concurrently appended items are in time order.
  const keys = new Set([...[...orders].reverse().flat(), ...items.keys()]);
  return [...keys].filter(key => items.has(key)).map(key => items.get(key));
}

/** Returns `record` with the content that `liveValues` describe. The inverse of `splitUnits`. */
export function joinUnits(record: StoredRecord, liveValues: LiveValues): StoredRecord {
  const { entryFields = [], entryCodecs = {} } = getRecordRules(record.recordType).mergeUnits ?? {};
  const fields: [string, unknown][] = [
    ...Object.entries(record).filter(([name]) => !isContentField(name)),
    ...[...liveValues]
      .filter(([key]) => !/[.[+]/.test(key) && isContentField(key))
      .map(([name, [value]]): [string, unknown] => [name, value]),
    ...getFieldGroups(record.recordType).flatMap(names =>
      Object.entries(pickFields(liveValues.get(names.join('+'))?.[0] ?? {}, names))
    ),
    ...entryFields.map((name): [string, unknown] => [name, joinEntryField(name, liveValues)]),
    ...Object.entries(entryCodecs).map(([name, codec]): [string, unknown] => [
      name,
      codec!.fromEntries(Object.fromEntries(listEntries(liveValues, `${name}.`))),
    ]),
  ];
  return Object.fromEntries(fields.filter(([, value]) => value !== undefined)) as StoredRecord;
}

export function listDifferingUnitKeys(first: UnitValues, second: UnitValues): string[] {
  return [...new Set([...first.keys(), ...second.keys()])].filter(
    key => !isEqualValue(first.get(key), second.get(key))
  );
}
