import { mergeChildren } from '@/database/writes/mergedChildren';
import { getOriginalId } from '@/domain/records/derivedIds';
import { getFieldValues } from '@/domain/records/fieldValues';
import { buildDelete, type InsertChange } from '@/domain/records/recordChanges';
import type { BaseRecord, StoredRecord } from '@/schemas/recordEnvelope';
import type { RecordType } from '@/schemas/records';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildActionPlan } from '../../../dev/fixtures/emergency';
import { buildOitDose, buildOitPlan } from '../../../dev/fixtures/oit';
import type { Format1Phone } from '../../support/format1Phone';
import type { SyncDevice } from '../../support/syncDevice';

/** Text fields, each a merge unit by itself. */
const EDITED_FIELDS: Record<string, string[]> = {
  child: ['name'],
  allergy: ['notes', 'customName'],
  actionPlan: ['prescriber', 'carerNotes'],
  reaction: ['food', 'outcome'],
  oitPlan: ['schedule', 'clinicRules'],
  oitDose: ['notes', 'reaction'],
};

export type UserAction =
  'insert' | 'edit' | 'resolve' | 'setPhoto' | 'delete' | 'restore' | 'mergeChildren';

export function selectItem<TItem>(items: TItem[], selector: number) {
  return items[selector % items.length];
}

export async function listVisibleRecords({ repository }: SyncDevice) {
  const recordTypes = Object.keys(EDITED_FIELDS) as RecordType[];
  const lists = await Promise.all(
    recordTypes.map(recordType => repository.listRecords({ recordType }))
  );
  const records = lists.flat() as (BaseRecord & StoredRecord)[];
  // No screen opens the plan of a merged child.
  return records.filter(record => records.some(({ id }) => id === record.childId));
}

function listPossibleInserts(id: string, liveRecords: StoredRecord[]): InsertChange[] {
  const children = liveRecords.filter(record => record.recordType === 'child');
  const plans = liveRecords.filter(record => record.recordType === 'oitPlan');
  return [
    buildChild(id),
    ...children.flatMap(child => [
      buildAllergy(child.id, 'milk', { allergenKey: 'custom', customName: toUnknownWord(id) }),
      buildReaction(child.id),
      buildOitPlan({ id, childId: child.id }),
    ]),
    ...plans.map(plan => buildOitDose(plan, plan.updatedAt)),
  ].map(change => ({ ...change, id }));
}

/** Returns a word that is unique to `id` and names no food, so that no allergies are duplicates. */
function toUnknownWord(id: string) {
  return `zq${id.replace(/\d/g, digit => 'bcdfghjklm'[Number(digit)]!)}`;
}

/** Makes writes whose values are unique, and logs what each one saw. */
export function createSimulatedUser(createId: () => string) {
  const insertedIds: string[] = [];
  const edits: { id: string; fieldName: string; value: string }[] = [];
  /** The values that a device showed or offered when its user wrote another. */
  const replacedValues = new Set<unknown>();
  const format1Values = new Set<string>();

  function logEdit(record: StoredRecord, selector: number) {
    const fieldName = selectItem(EDITED_FIELDS[record.recordType]!, Math.floor(selector / 100))!;
    const value = toUnknownWord(createId());
    edits.push({ id: getOriginalId(record.id), fieldName, value });
    return { fieldName, value };
  }

  const actions: Record<UserAction, (device: SyncDevice, selector: number) => Promise<unknown>> = {
    insert: async (device, selector) => {
      const id = createId();
      insertedIds.push(id);
      const change = selectItem(
        listPossibleInserts(id, await listVisibleRecords(device)),
        selector
      )!;
      await device.writeRecords(
        change,
        ...(change.recordType === 'child' ? [buildActionPlan(id)] : [])
      );
    },
    edit: async (device, selector) => {
      const record = selectItem(await listVisibleRecords(device), selector);
      if (record) {
        const { fieldName, value } = logEdit(record, selector);
        getFieldValues(record, fieldName).forEach(seenValue => replacedValues.add(seenValue));
        await device.updateRecord(record.id, { [fieldName]: value });
      }
    },
    resolve: async (device, selector) => {
      const options = (await device.listDisputes())[0]?.conflicts[0]!.options;
      if (options) {
        const optionIndex = selector % options.length;
        options
          .filter((_option, index) => index !== optionIndex)
          .flatMap(option => Object.values(option.fields))
          .forEach(seenValue => replacedValues.add(seenValue));
        await device.resolveFirstConflict(optionIndex);
      }
    },
    setPhoto: async (device, selector) => {
      const reaction = selectItem(
        await device.repository.listRecords({ recordType: 'reaction' }),
        selector
      );
      return reaction && device.setPhoto(reaction.id, createId());
    },
    delete: async (device, selector) => {
      // No screen deletes an emergency plan.
      const records = (await listVisibleRecords(device)).filter(
        ({ recordType }) => recordType !== 'actionPlan'
      );
      const record = selectItem(records, selector);
      return record && device.writeRecords(buildDelete(record.id));
    },
    restore: async (device, selector) => {
      const items = (await device.listDeletedItems()).filter(item => item.isRestorable);
      const item = selectItem(items, selector);
      return item && device.restoreItem(item.id);
    },
    mergeChildren: async (device, selector) => {
      const children = await device.repository.listRecords({ recordType: 'child' });
      if (children.length > 1) {
        const [survivor, duplicate] = [selector, selector + 1]
          .map(index => selectItem(children, index)!)
          .sort((first, second) => (first.id < second.id ? -1 : 1));
        getFieldValues(duplicate!, 'name').forEach(name => replacedValues.add(name));
        await device.runWrite(context => mergeChildren(context, [duplicate!.id, survivor!.id]));
      }
    },
  };

  function editOnFormat1Phone(phone: Format1Phone, selector: number) {
    const record = selectItem(
      [...phone.records.values()].filter(({ deleted }) => !deleted),
      selector
    );
    if (record) {
      const { fieldName, value } = logEdit(record, selector);
      replacedValues.add(record[fieldName]);
      format1Values.add(value);
      phone.updateRecord(record.id, { [fieldName]: value });
    }
  }

  return { insertedIds, edits, replacedValues, format1Values, actions, editOnFormat1Phone };
}
