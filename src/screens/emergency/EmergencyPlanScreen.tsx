import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/atomic/AppText';
import { IconAction } from '@/components/atomic/IconAction';
import { AdrenalineBanner } from '@/components/organisms/emergency/AdrenalineBanner';
import { ContactCallList } from '@/components/organisms/emergency/ContactCallList';
import { EmergencyActions } from '@/components/organisms/emergency/EmergencyActions';
import { PlanHeader } from '@/components/organisms/emergency/PlanHeader';
import { PlanMedicines } from '@/components/organisms/emergency/PlanMedicines';
import { PlanPrompts } from '@/components/organisms/emergency/PlanPrompts';
import { PlanSections } from '@/components/organisms/emergency/PlanSections';
import { SharePlanAction } from '@/components/organisms/emergency/SharePlanAction';
import { PhotoGallery } from '@/components/organisms/photos/PhotoGallery';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { usePlanSource } from '@/hooks/emergency/usePlan';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { ScreenProps } from '@/screens/routes';

/** In a narrower window, the three header buttons would break "Emergency" across lines. */
const MIN_FULL_TITLE_WIDTH = 340;

export function EmergencyPlanScreen({
  navigation,
  route,
}: ScreenProps<'EmergencyPlan'>): ReactNode {
  const { t } = useTranslation();
  const { childId } = route.params;
  const { source, result } = usePlanSource(childId);
  const { child } = source.profile;
  const isNarrow = useIsNarrowWindow(MIN_FULL_TITLE_WIDTH);

  return (
    <ScreenTemplate
      title={t(isNarrow ? 'emergency.shortTitle' : 'emergency.title')}
      actions={
        <>
          <IconAction
            icon='fullscreen'
            label={t('emergency.fullScreen')}
            onPress={() => navigation.navigate('FullScreenPlan', { childId })}
          />
          <SharePlanAction source={source} />
          <IconAction
            icon='pencil-outline'
            label={t('emergency.editor.title')}
            onPress={() => navigation.navigate('EditPlan', { childId })}
          />
        </>
      }
      footer={<EmergencyActions childId={childId} />}
    >
      <AdrenalineBanner child={child} />
      <PlanHeader source={source} />
      <PlanSections source={source} result={result} />
      <ContactCallList contacts={source.contacts} />
      <PlanMedicines source={source} />
      <PlanPrompts source={source} />
      <PhotoGallery
        title={t('emergency.original')}
        photoNames={source.plan.photoNames}
        childId={childId}
      />
      <Caption>{t('emergency.disclaimer', { number: source.emergencyNumber })}</Caption>
    </ScreenTemplate>
  );
}
