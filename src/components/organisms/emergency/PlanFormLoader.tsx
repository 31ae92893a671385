import type { ReactNode } from 'react';

import { FormLoader } from '@/components/templates/FormLoader';
import { getPlanId, type PlanFields } from '@/domain/emergency/actionPlan';
import { useDefaultPlan } from '@/hooks/emergency/usePlan';
import { useRecordEditor } from '@/hooks/useRecordEditor';

interface PlanFormLoaderProps {
  title: string;
  childId: string;
  children: (plan: PlanFields) => ReactNode;
}

/** A `FormLoader` that passes the child's stored plan, or the default plan if there is none. */
export function PlanFormLoader({ title, childId, children }: PlanFormLoaderProps): ReactNode {
  const defaultPlan = useDefaultPlan();
  const state = useRecordEditor('actionPlan', {
    id: getPlanId(childId),
    childId,
    isOptional: true,
  });

  return (
    <FormLoader title={title} state={state}>
      {({ record }) => children(record ?? defaultPlan)}
    </FormLoader>
  );
}
