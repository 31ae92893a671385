import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { StatusCard } from '@/components/molecules/StatusCard';
import { IncompleteAllergiesNotice } from '@/components/organisms/children/IncompleteAllergiesNotice';
import { SuspectedFoodNotices } from '@/components/organisms/diary/SuspectedFoodNotices';
import type { SuspectedFood } from '@/domain/diary/suspectedFoods';
import type { AdaptedRecipe } from '@/domain/recipes/adaptation/adaptRecipe';
import { applyEdits } from '@/domain/recipes/adaptation/textEdits';
import type { FamilySwap } from '@/domain/recipes/checking/swapForFamily';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatReactionNotes } from '@/presenters/diaryText';
import { formatCheckNotices } from '@/presenters/recipesText';

import { CollapsedNotices, type NoticeTitle } from './CollapsedNotices';
import { WarningCard } from './WarningCard';

const CHECK_NOTICE_STYLE = { tone: 'info', icon: 'information-outline' } as const;

interface RecipeNoticesProps {
  swap: FamilySwap;
  adapted: AdaptedRecipe;
  /** The suspected foods that are in the adapted recipe. */
  suspects: SuspectedFood[];
  /** Collapses even a single notice. */
  isCompact: boolean;
}

/** What applies to the whole recipe. Every view shows it above the ingredients. */
export function RecipeNotices({
  swap,
  adapted,
  suspects,
  isCompact,
}: RecipeNoticesProps): ReactNode {
  const {
    check: { title },
    selectedProfiles,
  } = swap;
  const navigation = useNavigation();
  const dates = useDateFormatter();
  const checkNotices = formatCheckNotices(swap, adapted);
  const titles = [
    ...formatReactionNotes(suspects, selectedProfiles, dates).map((note): NoticeTitle => ({
      tone: 'warning',
      icon: 'notebook-outline',
      title: note,
    })),
    ...checkNotices.map((notice): NoticeTitle => ({ ...CHECK_NOTICE_STYLE, title: notice.title })),
  ];

  function openAllergies(childId: string): void {
    const allergies = selectedProfiles.find(({ child }) => child.id === childId)?.allergies ?? [];
    const unconfirmedAllergies = allergies.filter(allergy => !allergy.confirmed);
    if (unconfirmedAllergies.length > 1) {
      navigation.navigate('EditChild', { childId });
    } else {
      navigation.navigate('EditAllergy', { childId, allergyId: unconfirmedAllergies[0]?.id });
    }
  }

  const notices = (
    <>
      <SuspectedFoodNotices suspects={suspects} />
      {checkNotices.map(({ childId, ...notice }) => (
        <StatusCard
          key={notice.title}
          onPress={childId ? () => openAllergies(childId) : undefined}
          {...CHECK_NOTICE_STYLE}
          {...notice}
        />
      ))}
    </>
  );

  return (
    <>
      <IncompleteAllergiesNotice profiles={selectedProfiles} />
      {titles.length > (isCompact ? 0 : 1) ? (
        <CollapsedNotices titles={titles}>{notices}</CollapsedNotices>
      ) : (
        notices
      )}
      {title && title.warnings.length > 0 && (
        <WarningCard
          text={applyEdits(title.text, [], title.warnings)}
          profiles={selectedProfiles}
          isUnlisted
        />
      )}
    </>
  );
}
