import { getRecordRules } from '@/schemas/records';

/** True for children, allergies, and the types that the emergency plan shows. */
export function isHighPriorityType(recordType: string): boolean {
  return getRecordRules(recordType).transferPriority !== 'normal';
}
