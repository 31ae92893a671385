import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Heading } from '@/components/atomic/AppText';
import { IconAction } from '@/components/atomic/IconAction';
import { EmptyState } from '@/components/molecules/EmptyState';
import { DuplicateRecordNotice } from '@/components/organisms/conflicts/DuplicateRecordNotice';
import { DoseChartCard } from '@/components/organisms/oit/DoseChartCard';
import { OitDoseCard } from '@/components/organisms/oit/OitDoseCard';
import { OitPlanSummary } from '@/components/organisms/oit/OitPlanSummary';
import { PrescriptionCard } from '@/components/organisms/oit/PrescriptionCard';
import { ReminderNotice } from '@/components/organisms/reminders/ReminderNotice';
import { ListTemplate } from '@/components/templates/ListTemplate';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { buildOitLog, type OitLogItem } from '@/domain/oit/oitLog';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { usePagedRecords, useRecord } from '@/hooks/useRecords';
import type { OitPlan } from '@/schemas/oit';
import type { ScreenProps } from '@/screens/routes';

export function OitPlanScreen({ navigation, route }: ScreenProps<'OitPlan'>): ReactNode {
  const { t } = useTranslation();
  const { childId, planId } = route.params;
  const { name } = useChildProfile(childId).child;
  const now = useNow();
  const planResult = useRecord('oitPlan', planId);
  const dosesResult = usePagedRecords({
    recordType: 'oitDose',
    parentId: planId,
    order: 'descending',
  });

  function getLogItems(plan: OitPlan): OitLogItem[] | undefined {
    const { data: doses, fetchNextPage } = dosesResult;
    const items = doses && buildOitLog(plan, doses, fetchNextPage !== undefined);
    // The summary already shows a plan's only prescription.
    return items?.length === 1 ? [] : items;
  }

  return (
    <QueryScreen title={t('oit.title', { name })} result={planResult}>
      {plan => (
        <ListTemplate
          title={t('oit.planTitle', { food: plan.food })}
          actions={
            <>
              <IconAction
                icon='format-list-bulleted'
                label={t('oit.plan.showAll')}
                onPress={() => navigation.popTo('OitPlans', { childId })}
              />
              <IconAction
                icon='pencil-outline'
                label={t('oit.plan.edit')}
                onPress={() => navigation.navigate('EditOitPlan', { childId, planId })}
              />
            </>
          }
          header={
            <>
              <DuplicateRecordNotice records={[plan]} />
              <OitPlanSummary plan={plan} childName={name} now={now} />
              {plan.active && plan.doseTimes.length > 0 && <ReminderNotice />}
              {Boolean(dosesResult.data?.length) && (
                <>
                  <DoseChartCard plan={plan} now={now} />
                  <Heading>{t('oit.dose.listTitle')}</Heading>
                </>
              )}
            </>
          }
          result={{ ...dosesResult, data: getLogItems(plan) }}
          renderItem={item =>
            item.kind === 'dose' ? (
              <OitDoseCard plan={plan} dose={item.dose} isExtra={item.isExtra} now={now} />
            ) : (
              <PrescriptionCard plan={plan} prescription={item.prescription} now={now} />
            )
          }
          emptyState={
            <EmptyState
              picture='spoon'
              title={t('oit.dose.emptyTitle')}
              description={t('oit.dose.emptyDescription')}
            />
          }
        />
      )}
    </QueryScreen>
  );
}
