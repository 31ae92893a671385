import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { useRecords } from '@/hooks/useRecords';

interface SavedCopyNoticeProps {
  sourceUrl: string;
  /** The id of the open draft, which is stored before its screen closes. */
  excludedId?: string;
  onOpen: (params: { childId: string; recipeId: string }) => void;
}

/** Links to the newest saved recipe from `sourceUrl`. It renders nothing without one. */
export function SavedCopyNotice({
  sourceUrl,
  excludedId,
  onOpen,
}: SavedCopyNoticeProps): ReactNode {
  const { t } = useTranslation();
  const recipe = useRecords({
    recordType: 'recipe',
    fieldValues: { sourceUrl },
    order: 'descending',
    limit: 1,
  }).data?.[0];

  return (
    recipe &&
    recipe.id !== excludedId && (
      <StatusCard
        tone='plain'
        icon='book-open-page-variant-outline'
        title={t('recipes.savedCopy.title')}
        description={t('recipes.savedCopy.description', { title: recipe.title })}
        onPress={() => onOpen({ childId: recipe.childId, recipeId: recipe.id })}
      />
    )
  );
}
