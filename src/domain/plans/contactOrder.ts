import { buildUpdate, type RecordChange } from '@/domain/records/recordChanges';
import type { Contact } from '@/schemas/actionPlan';

export function getNextContactOrder(contacts: Contact[]): number {
  return Math.max(-1, ...contacts.map(contact => contact.order)) + 1;
}

/** Renumbers all `contacts`, because two devices can assign the same `order`. */
export function buildContactMove(
  contacts: Contact[],
  fromIndex: number,
  toIndex: number
): RecordChange[] {
  const reorderedContacts = [...contacts];
  reorderedContacts.splice(toIndex, 0, ...reorderedContacts.splice(fromIndex, 1));
  return reorderedContacts.map((contact, order) => buildUpdate(contact, { order }));
}
