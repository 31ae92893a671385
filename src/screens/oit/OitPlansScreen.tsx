import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';
import { OitPlanCard } from '@/components/organisms/oit/OitPlanCard';
import { ListTemplate } from '@/components/templates/ListTemplate';
import { useChildProfile } from '@/hooks/useFamily';
import { usePagedRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/screens/routes';

export function OitPlansScreen({ navigation, route }: ScreenProps<'OitPlans'>): ReactNode {
  const { t } = useTranslation();
  const { childId } = route.params;
  const { name } = useChildProfile(childId).child;
  const plansResult = usePagedRecords({ recordType: 'oitPlan', childId, order: 'descending' });

  return (
    <ListTemplate
      title={t('oit.title', { name })}
      result={plansResult}
      renderItem={plan => <OitPlanCard plan={plan} />}
      emptyState={
        <EmptyState
          picture='spoon'
          title={t('oit.empty.title')}
          description={t('oit.empty.description', { name })}
        />
      }
      addButton={{
        label: t('oit.plan.add'),
        onPress: () => navigation.navigate('EditOitPlan', { childId }),
      }}
    />
  );
}
