import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCurrentChildProfile } from '@/hooks/useFamily';
import type { StoredDraft } from '@/schemas/reaction';

function DraftBanner({ reactionId, draft }: { reactionId: string; draft: StoredDraft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useCurrentChildProfile(draft.childId)?.child;

  return (
    child && (
      <StatusCard
        tone='info'
        icon='notebook-edit-outline'
        title={t('diary.draft.title', { name: child.name })}
        description={t('diary.draft.description')}
        onPress={() => navigation.navigate('EditReaction', { childId: child.id, reactionId })}
      />
    )
  );
}

/** Offers each diary form that was open when the process was killed. */
export function DraftBanners(): ReactNode {
  const isFocused = useIsFocused();
  // Below an open form, this would render again for every keystroke.
  const drafts = useAppSelector(state => (isFocused ? state.settings.reactionDrafts : null));

  return Object.entries(drafts ?? {}).map(([reactionId, draft]) => (
    <DraftBanner key={reactionId} reactionId={reactionId} draft={draft} />
  ));
}
