import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';
import { ChildDialog } from '@/components/organisms/children/ChildDialog';
import { ChildSelector } from '@/components/organisms/children/ChildSelector';
import { DraftBanners } from '@/components/organisms/diary/DraftBanners';
import { ReactionCard } from '@/components/organisms/diary/ReactionCard';
import { ListTemplate } from '@/components/templates/ListTemplate';
import { useChildProfiles, useCurrentChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { usePagedRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/screens/routes';

export function DiaryScreen({ navigation, route }: ScreenProps<'Diary'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const profiles = useChildProfiles();
  const [filterChildId, setFilterChildId] = useState<string | null>(route.params.childId);
  // If the selected child is deleted, the list is unfiltered.
  const childId = useCurrentChildProfile(filterChildId)?.child.id;
  const [isChoosingChild, setIsChoosingChild] = useState(false);
  const result = usePagedRecords({ recordType: 'reaction', childId, order: 'descending' });

  function openNewEntry(entryChildId: string): void {
    setIsChoosingChild(false);
    navigation.navigate('EditReaction', { childId: entryChildId });
  }

  return (
    <>
      <ListTemplate
        title={t('diary.title')}
        toolbar={
          profiles.length > 1 && (
            <ChildSelector
              selectedChildId={childId}
              onSelectChild={setFilterChildId}
              onSelectEveryone={() => setFilterChildId(null)}
            />
          )
        }
        header={<DraftBanners />}
        result={result}
        renderItem={reaction => <ReactionCard reaction={reaction} now={now} />}
        emptyState={
          <EmptyState
            picture='diary'
            title={t('diary.empty.title')}
            description={t('diary.empty.description')}
          />
        }
        addButton={{
          label: t('diary.add'),
          onPress: () => (childId ? openNewEntry(childId) : setIsChoosingChild(true)),
        }}
      />
      {isChoosingChild && (
        <ChildDialog
          title={t('diary.chooseChild')}
          profiles={profiles}
          onSelect={child => openNewEntry(child.id)}
          onDismiss={() => setIsChoosingChild(false)}
        />
      )}
    </>
  );
}
