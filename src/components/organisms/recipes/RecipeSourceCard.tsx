import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { getHostName } from '@/domain/recipes/parsing/recipeLink';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';

export function RecipeSourceCard({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const openAction = useAsyncAction('openRecipeSource', () => systemUi.openUrl(url));
  return (
    <StatusCard
      tone='plain'
      icon='open-in-new'
      title={t('recipes.result.source', { host: getHostName(url) })}
      description={t('recipes.result.sourceHint')}
      onPress={openAction.run}
    />
  );
}
