import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption, Heading } from '@/components/atomic/AppText';
import { IconAction } from '@/components/atomic/IconAction';
import { Column, Row, WrapRow } from '@/components/atomic/Layout';
import { ChipButton } from '@/components/atomic/StatusChip';
import { StatusCard } from '@/components/molecules/StatusCard';
import { sortBySeverity, type ChildProfile } from '@/domain/children/childProfile';
import { useChildProfiles } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { formatAgeAndWeight } from '@/presenters/formatters';
import { layout } from '@/styles/layout';

import { AllergyChips } from './AllergyChips';
import { ChildAvatar } from './ChildAvatar';

/** With more chips, the emergency buttons would be outside a small viewport. */
const MAX_CHIP_COUNT = 5;

const MAX_INLINE_CHIP_COUNT = 2;

function AllergySummary({
  profile,
  isInline,
}: {
  profile: ChildProfile;
  isInline?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child, allergies, isAllergyListIncomplete } = profile;
  const hiddenCount = allergies.length - MAX_CHIP_COUNT;
  const addAllergy = (): void => navigation.navigate('EditAllergy', { childId: child.id });

  if (allergies.length === 0 && isAllergyListIncomplete) {
    return null;
  }
  if (allergies.length === 0) {
    return isInline ? (
      <ChipButton tone='info' icon='plus' label={t('allergies.none')} onPress={addAllergy} />
    ) : (
      <StatusCard
        tone='info'
        icon='plus-circle-outline'
        title={t('allergies.none')}
        description={t('home.noAllergiesHint')}
        onPress={addAllergy}
      />
    );
  }
  return (
    <AllergyChips allergies={sortBySeverity(allergies).slice(0, MAX_CHIP_COUNT)}>
      {hiddenCount > 0 && (
        <ChipButton
          tone='danger'
          icon='dots-horizontal'
          label={t('home.more', { count: hiddenCount })}
          onPress={() => navigation.navigate('EditChild', { childId: child.id })}
        />
      )}
    </AllergyChips>
  );
}

export function ChildSummary({ profile }: { profile: ChildProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child, allergies } = profile;
  // A sibling can have no allergy, so only a family without any gets the full-width prompt.
  const hasFamilyAllergies = useChildProfiles().some(other => other.allergies.length > 0);
  const hasInlineChips = hasFamilyAllergies && allergies.length <= MAX_INLINE_CHIP_COUNT;
  const details = formatAgeAndWeight(child, useNow());

  return (
    <Column gap='md'>
      <Row>
        <ChildAvatar child={child} size={52} />
        <WrapRow gap='xs' style={layout.fill}>
          <View style={[layout.grow, layout.shrink]}>
            <Heading variant='headlineMedium' numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {child.name}
            </Heading>
            {details ? <Caption>{details}</Caption> : null}
          </View>
          {hasInlineChips && (
            <View style={layout.shrink}>
              <AllergySummary isInline profile={profile} />
            </View>
          )}
        </WrapRow>
        <IconAction
          icon='pencil-outline'
          label={t('home.editChild', { name: child.name })}
          onPress={() => navigation.navigate('EditChild', { childId: child.id })}
        />
      </Row>
      {!hasInlineChips && <AllergySummary profile={profile} />}
    </Column>
  );
}
