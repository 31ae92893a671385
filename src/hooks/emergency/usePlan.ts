import { getPlanQuery } from '@/database/queries/planQuery';
import { getDefaultPlan, type PlanFields } from '@/domain/emergency/actionPlan';
import { restockUnconfirmedDevices } from '@/domain/emergency/adrenalineTimer';
import { sortByOrder } from '@/domain/records/recordOrder';
import { formatDrugName, type PlanSource } from '@/presenters/emergencyText';
import type { Contact } from '@/schemas/actionPlan';

import { useMedicines } from '../medicines/useMedicines';
import { combineResults, type QueryResult } from '../queryResult';
import { useDateFormatter } from '../useDateFormatter';
import { useChildProfile } from '../useFamily';
import { useRecords } from '../useRecords';
import { useServices } from '../useServices';
import { useEmergencyNumber } from './useEmergencyNumber';
import { useEpisodeDoses } from './useEpisodeDoses';

export function useDefaultPlan(): PlanFields {
  return getDefaultPlan(useServices().deviceInfo.regionCode);
}

/** `data` is the stored plan, or the default plan when the child has none. */
function useActionPlan(childId: string): QueryResult<PlanFields> {
  const result = useRecords(getPlanQuery(childId));
  const defaultPlan = useDefaultPlan();
  return { ...result, data: result.data && (result.data[0] ?? defaultPlan) };
}

/** Returns "adrenaline" or "epinephrine". It follows the region until the child's plan has loaded. */
export function useDrugName(childId: string): string {
  const defaultPlan = useDefaultPlan();
  return formatDrugName((useActionPlan(childId).data ?? defaultPlan).template);
}

export function useContacts(childId: string): QueryResult<Contact[]> {
  const result = useRecords({ recordType: 'contact', childId });
  return { ...result, data: result.data && sortByOrder(result.data) };
}

/** `source` is usable from the first render. `result` tells whether all of its records loaded. */
export function usePlanSource(childId: string): {
  source: PlanSource;
  result: QueryResult<unknown>;
} {
  const profile = useChildProfile(childId);
  const plan = useActionPlan(childId);
  const defaultPlan = useDefaultPlan();
  const medicines = useMedicines({ childId });
  const contacts = useContacts(childId);
  const emergencyNumber = useEmergencyNumber();
  const dateFormatter = useDateFormatter();
  const { adrenalineDoses, now } = useEpisodeDoses(childId, { isTicking: false });
  const result = combineResults({ plan, medicines, contacts });

  return {
    source: {
      profile,
      plan: plan.data ?? defaultPlan,
      medicines: medicines.data && restockUnconfirmedDevices(medicines.data, adrenalineDoses, now),
      contacts: contacts.data,
      hasUnreadableRecords: result.isIncomplete ?? false,
      emergencyNumber,
      language: 'en',
      dateFormatter,
      now,
    },
    result,
  };
}
