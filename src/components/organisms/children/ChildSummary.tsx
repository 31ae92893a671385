import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption, Heading } from '@/components/atomic/AppText';
import { IconAction } from '@/components/atomic/IconAction';
import { Column, Row } from '@/components/atomic/Layout';
import { StatusChip } from '@/components/atomic/StatusChip';
import type { ChildProfile } from '@/domain/children/childProfile';
import { useNow } from '@/hooks/useNow';
import { layout } from '@/styles/layout';
import { formatAgeAndWeight } from '@/translations/formatters';

import { AllergyChips } from './AllergyChips';
import { ChildAvatar } from './ChildAvatar';

/** More chips would push the emergency button off a small screen. */
const MAX_CHIP_COUNT = 6;

export function ChildSummary({ profile }: { profile: ChildProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child, allergies } = profile;
  const details = formatAgeAndWeight(child, useNow());
  const visibleAllergies =
    allergies.length > MAX_CHIP_COUNT ? allergies.slice(0, MAX_CHIP_COUNT - 1) : allergies;
  const hiddenCount = allergies.length - visibleAllergies.length;

  return (
    <Column gap='md'>
      <Row gap='md'>
        <ChildAvatar child={child} size={60} />
        <View style={layout.fill}>
          <Heading variant='headlineMedium' numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {child.name}
          </Heading>
          {details ? <Caption>{details}</Caption> : null}
        </View>
        <IconAction
          icon='pencil-outline'
          label={t('home.editChild', { name: child.name })}
          onPress={() => navigation.navigate('EditChild', { childId: child.id })}
        />
      </Row>
      <AllergyChips allergies={visibleAllergies}>
        {hiddenCount > 0 && (
          <StatusChip tone='danger' icon='plus' label={t('home.more', { count: hiddenCount })} />
        )}
      </AllergyChips>
    </Column>
  );
}
