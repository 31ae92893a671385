import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { findCurrentProfile } from '@/domain/children/childProfile';
import { useAppSelector } from '@/hooks/useAppStore';
import { useChildProfiles } from '@/hooks/useFamily';

/** Offers each diary form that was open when the app ended. */
export function DraftBanners(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profiles = useChildProfiles();
  const isFocused = useIsFocused();
  // Below an open form, this would render again for every keystroke.
  const drafts = useAppSelector(state => (isFocused ? state.settings.reactionDrafts : null));

  return Object.entries(drafts ?? {}).map(([reactionId, { childId }]) => {
    const name = findCurrentProfile(profiles, childId)?.child.name;
    return (
      name !== undefined && (
        <StatusCard
          key={reactionId}
          tone='info'
          icon='notebook-edit-outline'
          title={t('diary.draft.title', { name })}
          description={t('diary.draft.description')}
          onPress={() => navigation.navigate('EditReaction', { childId, reactionId })}
        />
      )
    );
  });
}
