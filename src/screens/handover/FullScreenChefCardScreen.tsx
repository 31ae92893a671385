import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChefCardView } from '@/components/organisms/handover/ChefCardView';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { useWakeLock } from '@/hooks/emergency/useWakeLock';
import { useChildProfile } from '@/hooks/useFamily';
import type { ScreenProps } from '@/screens/routes';

export function FullScreenChefCardScreen({ route }: ScreenProps<'FullScreenChefCard'>): ReactNode {
  const { t } = useTranslation();
  const { childId, language } = route.params;
  const profile = useChildProfile(childId);
  useWakeLock();

  return (
    <ScreenTemplate title={t('chefCard.languageName', { lng: language })}>
      <ChefCardView profile={profile} language={language} size='large' />
    </ScreenTemplate>
  );
}
