import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WrapRow } from '@/components/atomic/Layout';
import { Picture } from '@/components/atomic/Picture';
import { StatusChip } from '@/components/atomic/StatusChip';
import { Section } from '@/components/molecules/Section';
import { StatusCard } from '@/components/molecules/StatusCard';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { formatAllergenDescription } from '@/presenters/catalogText';
import type { ScreenProps } from '@/screens/routes';

const PICTURE_SIZE = 96;

export function AllergenReferenceScreen({ route }: ScreenProps<'AllergenReference'>): ReactNode {
  const { t } = useTranslation();
  const { allergenKey } = route.params;
  const { otherNames, hiddenSources } = formatAllergenDescription({
    allergenKey,
    customName: null,
  });
  const groups = [
    { title: t('settings.otherNames'), names: otherNames },
    { title: t('settings.hiddenSources'), names: hiddenSources },
  ].filter(group => group.names.length > 0);

  return (
    <ScreenTemplate title={t(`allergens.${allergenKey}`)}>
      <View style={styles.picture}>
        <Picture name={allergenKey} backdrop='sand' size={PICTURE_SIZE} />
      </View>
      {groups.map(({ title, names }) => (
        <Section key={title} title={title}>
          <WrapRow>
            {names.map(name => (
              <StatusChip key={name} tone='neutral' label={name} />
            ))}
          </WrapRow>
        </Section>
      ))}
      <StatusCard
        tone='info'
        icon='information-outline'
        description={t('settings.referenceNote')}
      />
    </ScreenTemplate>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center' },
});
