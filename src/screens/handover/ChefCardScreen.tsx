import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { Caption } from '@/components/atomic/AppText';
import { IconAction } from '@/components/atomic/IconAction';
import { ChoiceChips } from '@/components/molecules/ChoiceChips';
import { ChefCardView } from '@/components/organisms/handover/ChefCardView';
import { NoAllergiesNotice } from '@/components/organisms/handover/NoAllergiesNotice';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useChildProfile } from '@/hooks/useFamily';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { CHEF_CARD_LANGUAGES } from '@/schemas/languages';
import type { ScreenProps } from '@/screens/routes';
import { shareChefCard } from '@/store/handover/handoverThunks';

export function ChefCardScreen({ navigation, route }: ScreenProps<'ChefCard'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { childId } = route.params;
  const profile = useChildProfile(childId);
  const language = useSetting('chefCardLanguage');
  // The stored language is first, because the end of the row is outside the viewport.
  const [languages] = useState(() => [...new Set([language, ...CHEF_CARD_LANGUAGES])]);
  const updateSettings = useUpdateSettings();
  const shareAction = useAsyncAction(
    'shareChefCard',
    () => dispatch(shareChefCard(profile, language)),
    t('documents.shareFailed')
  );
  const title = t('handover.chefCard.childTitle', { name: profile.child.name });

  if (profile.allergies.length === 0) {
    return (
      <ScreenTemplate title={title}>
        <NoAllergiesNotice profile={profile} />
      </ScreenTemplate>
    );
  }
  return (
    <ScreenTemplate
      title={title}
      actions={
        <IconAction
          icon='export-variant'
          label={t('handover.chefCard.share')}
          isDisabled={shareAction.isPending}
          onPress={shareAction.run}
        />
      }
      footer={
        <ActionButton
          icon='fullscreen'
          label={t('handover.chefCard.show')}
          onPress={() => navigation.navigate('FullScreenChefCard', { childId, language })}
        />
      }
    >
      <View>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <ChoiceChips
            label={t('handover.chefCard.language')}
            options={languages.map(lng => ({
              value: lng,
              label: t('chefCard.languageName', { lng }),
            }))}
            value={language}
            onChange={chefCardLanguage => updateSettings({ chefCardLanguage })}
          />
        </ScrollView>
      </View>
      <ChefCardView profile={profile} language={language} size='normal' />
      <Caption>{t('handover.chefCard.hint')}</Caption>
    </ScreenTemplate>
  );
}
