import { buildInsert, type RecordChange } from '@/domain/records/recordChanges';
import { getNextOrder } from '@/domain/records/recordOrder';
import type { Contact } from '@/schemas/actionPlan';

import { parsePhoneNumber } from './phoneNumber';

function getDialString({ phone }: Contact): string {
  return parsePhoneNumber(phone, null).dialString;
}

/** Returns the `siblingContacts` whose number is not among `contacts`. */
export function listMissingContacts(contacts: Contact[], siblingContacts: Contact[]): Contact[] {
  const dialStrings = new Set(contacts.map(getDialString));
  return siblingContacts.filter(contact => !dialStrings.has(getDialString(contact)));
}

/** Appends copies of `newContacts` to the `contacts` of the child with `childId`. */
export function buildContactCopies(
  childId: string,
  contacts: Contact[],
  newContacts: Contact[]
): RecordChange[] {
  const firstOrder = getNextOrder(contacts);
  return newContacts.map(({ name, role, phone }, index) =>
    buildInsert('contact', { childId }, { name, role, phone, order: firstOrder + index })
  );
}
