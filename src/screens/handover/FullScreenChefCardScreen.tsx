import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChefCardView } from '@/components/organisms/handover/ChefCardView';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { useWakeLock } from '@/hooks/emergency/useWakeLock';
import { useChildProfile } from '@/hooks/useFamily';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { ScreenProps } from '@/screens/routes';

/** In a narrower window, long German words do not fit a line in the large text. */
const MIN_LARGE_CARD_WIDTH = 350;

export function FullScreenChefCardScreen({ route }: ScreenProps<'FullScreenChefCard'>): ReactNode {
  const { t } = useTranslation();
  const { childId, language } = route.params;
  const profile = useChildProfile(childId);
  const isNarrow = useIsNarrowWindow(MIN_LARGE_CARD_WIDTH);
  useWakeLock();

  return (
    <ScreenTemplate title={t('chefCard.languageName', { lng: language })}>
      <ChefCardView profile={profile} language={language} size={isNarrow ? 'normal' : 'large'} />
    </ScreenTemplate>
  );
}
