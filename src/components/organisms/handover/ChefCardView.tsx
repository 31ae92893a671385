import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { getFoodPicture } from '@/assets/pictures/pictureLookup';
import { AppText, Caption, type AppTextProps } from '@/components/atomic/AppText';
import { Column, Row } from '@/components/atomic/Layout';
import { Picture } from '@/components/atomic/Picture';
import { ToneCard } from '@/components/atomic/ToneCard';
import { MAX_LARGE_TEXT_SCALE } from '@/components/organisms/emergency/largeText';
import type { ChildProfile } from '@/domain/children/childProfile';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { FoodText } from '@/presenters/foodTranslation';
import { joinDetails } from '@/presenters/formatters';
import { formatChefCard } from '@/presenters/handoverText';
import type { ChefCardLanguage } from '@/schemas/languages';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/spacing';

const PICTURE_SIZE = 52;
const RING_WIDTH = 3;

const TEXT_VARIANTS = {
  normal: { title: 'headlineSmall', body: 'titleMedium' },
  large: { title: 'headlineMedium', body: 'titleLarge' },
} as const;

interface PhraseProps extends Pick<AppTextProps, 'variant' | 'role'> {
  language: ChefCardLanguage;
  text: string;
  note?: string;
  englishText: string | undefined;
}

function Phrase({ language, text, note, englishText, ...textProps }: PhraseProps): ReactNode {
  const translatedProps = {
    accessibilityLanguage: language,
    maxFontSizeMultiplier: MAX_LARGE_TEXT_SCALE,
  };
  return (
    <View style={layout.shrink}>
      <AppText {...translatedProps} {...textProps}>
        {text}
      </AppText>
      {note ? <AppText {...translatedProps}>{note}</AppText> : null}
      {language !== 'en' && (
        <Caption maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}>{englishText}</Caption>
      )}
    </View>
  );
}

function ProhibitedFoodPicture({ food }: { food: FoodText }): ReactNode {
  const { emergency } = useAppTheme().colors;
  return (
    <View style={[styles.ring, { borderColor: emergency }]}>
      <Picture
        name={food.key ? getFoodPicture(food.key) : 'genericFood'}
        size={PICTURE_SIZE}
        backdrop='sand'
      />
      <View style={[styles.slash, { backgroundColor: emergency }]} />
    </View>
  );
}

interface ChefCardViewProps {
  profile: ChildProfile;
  language: ChefCardLanguage;
  size: keyof typeof TEXT_VARIANTS;
}

export function ChefCardView({ profile, language, size }: ChefCardViewProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const card = formatChefCard(profile, language);
  const englishCard = formatChefCard(profile, 'en');
  const titleProps = { language, variant: TEXT_VARIANTS[size].title };
  const bodyProps = { language, variant: TEXT_VARIANTS[size].body };

  function formatEnglishFood(food: FoodText | undefined): string {
    return food?.key ? joinDetails(food.name, food.note) : t('chefCard.untranslated');
  }

  return (
    <ToneCard padding='none' gap='none' style={[styles.card, { borderColor: colors.emergency }]}>
      {card.groups.map(({ headline, introduction, foods }, groupIndex) => {
        const english = englishCard.groups[groupIndex];
        return (
          <Fragment key={headline}>
            <ToneCard tone='emergency' style={styles.band}>
              <Phrase
                {...titleProps}
                role='heading'
                text={headline}
                englishText={english?.headline}
              />
            </ToneCard>
            <Column gap='md' style={styles.content}>
              <Phrase {...bodyProps} text={introduction} englishText={english?.introduction} />
              {foods.map((food, index) => (
                <Row key={food.key ?? food.name} gap='md'>
                  <ProhibitedFoodPicture food={food} />
                  <Phrase
                    {...titleProps}
                    text={food.name}
                    note={food.note}
                    englishText={formatEnglishFood(english?.foods[index])}
                  />
                </Row>
              ))}
            </Column>
          </Fragment>
        );
      })}
      {card.notice !== '' && (
        <ToneCard tone='warning' style={styles.band}>
          <Phrase {...bodyProps} text={card.notice} englishText={englishCard.notice} />
        </ToneCard>
      )}
      <Divider />
      <Column style={styles.content}>
        {card.requests.map((request, index) => (
          <Phrase
            key={request}
            {...bodyProps}
            text={request}
            englishText={englishCard.requests[index]}
          />
        ))}
      </Column>
    </ToneCard>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2 },
  band: { borderRadius: 0 },
  content: { padding: spacing.md },
  ring: { borderRadius: PICTURE_SIZE, borderWidth: RING_WIDTH, justifyContent: 'center' },
  slash: {
    height: RING_WIDTH,
    position: 'absolute',
    transform: [{ rotate: '45deg' }],
    width: PICTURE_SIZE,
  },
});
