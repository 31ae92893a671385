import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption, Heading } from '@/components/atomic/AppText';
import { Column, Row } from '@/components/atomic/Layout';
import { AllergyChips } from '@/components/organisms/children/AllergyChips';
import { ChildAvatar } from '@/components/organisms/children/ChildAvatar';
import { IncompleteAllergiesNotice } from '@/components/organisms/children/IncompleteAllergiesNotice';
import type { PlanSource } from '@/presenters/emergencyText';
import { formatAgeAndWeight, joinDetails } from '@/presenters/formatters';
import { layout } from '@/styles/layout';

import { MAX_LARGE_TEXT_SCALE } from './largeText';

export function PlanHeader({ source: { profile, now } }: { source: PlanSource }): ReactNode {
  const { t } = useTranslation();
  const { child, allergies } = profile;
  const details = joinDetails(
    formatAgeAndWeight(child, now),
    child.hasAsthma && t('children.asthma')
  );

  return (
    <Column>
      <Row gap='md'>
        <ChildAvatar child={child} size={52} />
        <View style={layout.fill}>
          <Heading variant='headlineSmall' maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}>
            {child.name}
          </Heading>
          {details ? (
            <Caption variant='titleSmall' maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}>
              {details}
            </Caption>
          ) : null}
        </View>
      </Row>
      <AllergyChips allergies={allergies} />
      <IncompleteAllergiesNotice profiles={[profile]} />
    </Column>
  );
}
