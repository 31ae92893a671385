import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/molecules/QueryView';
import { PlanEditorLinks } from '@/components/organisms/emergency/PlanEditorLinks';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { usePlanSource } from '@/hooks/emergency/usePlan';
import type { ScreenProps } from '@/screens/routes';

export function EditPlanScreen({ route }: ScreenProps<'EditPlan'>): ReactNode {
  const { t } = useTranslation();
  const { source, result } = usePlanSource(route.params.childId);

  return (
    <ScreenTemplate title={t('emergency.editor.childTitle', { name: source.profile.child.name })}>
      <QueryView result={result}>{() => <PlanEditorLinks source={source} />}</QueryView>
    </ScreenTemplate>
  );
}
