import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Caption } from '@/components/atomic/AppText';
import { StatusCard } from '@/components/molecules/StatusCard';
import type { ChildProfile } from '@/domain/children/childProfile';
import type { LineChange } from '@/domain/recipes/saved/compareResults';
import { formatLineChange } from '@/presenters/recipesText';

interface RecipeChangesNoticeProps {
  changes: LineChange[];
  profiles: ChildProfile[];
}

export function RecipeChangesNotice({ changes, profiles }: RecipeChangesNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusCard
      tone='warning'
      icon='update'
      title={t('recipes.changes.title')}
      description={t('recipes.changes.description')}
    >
      {changes.map((change, index) => (
        <View key={index}>
          <AppText variant='labelLarge' numberOfLines={2}>
            {change.text}
          </AppText>
          <Caption>{formatLineChange(change, profiles)}</Caption>
        </View>
      ))}
    </StatusCard>
  );
}
