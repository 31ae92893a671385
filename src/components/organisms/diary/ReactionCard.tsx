import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFoodTextPicture } from '@/assets/pictures/pictureLookup';
import { AppText, Caption } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import { Picture } from '@/components/atomic/Picture';
import { ToneCard } from '@/components/atomic/ToneCard';
import { RecordPhoto } from '@/components/organisms/photos/RecordPhoto';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useOptionalChildProfile } from '@/hooks/useFamily';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { formatReactionTime, formatReactionTitle, formatSymptoms } from '@/presenters/diaryText';
import { joinDetails } from '@/presenters/formatters';
import type { Reaction } from '@/schemas/reaction';
import { layout } from '@/styles/layout';
import { radius } from '@/styles/spacing';

import { ReactionChips } from './ReactionChips';

/** In a narrower window, the food's picture and a thumbnail leave too little width for text. */
const MIN_PICTURE_WINDOW_WIDTH = 300;

export function ReactionCard({ reaction, now }: { reaction: Reaction; now: Date }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormatter();
  const { id: reactionId, childId, photoNames } = reaction;
  const childName = useOptionalChildProfile(childId)?.child.name;
  const symptoms = joinDetails(formatSymptoms(reaction), reaction.notes);
  const isNarrow = useIsNarrowWindow(MIN_PICTURE_WINDOW_WIDTH);
  const [photoName] = photoNames;

  return (
    <ToneCard onPress={() => navigation.navigate('Reaction', { childId, reactionId })}>
      <Row gap='md' style={styles.summary}>
        {!isNarrow && <Picture name={getFoodTextPicture(reaction.food)} backdrop='sand' />}
        <View style={layout.fill}>
          <AppText variant='titleLarge' numberOfLines={2}>
            {formatReactionTitle(reaction)}
          </AppText>
          <Caption>{joinDetails(childName, formatReactionTime(reaction, dates, now))}</Caption>
          {symptoms ? (
            <AppText variant='bodyMedium' numberOfLines={2}>
              {symptoms}
            </AppText>
          ) : null}
        </View>
        {photoName ? (
          <RecordPhoto
            photoName={photoName}
            label={t('photos.numbered', { number: 1 })}
            style={styles.thumbnail}
          />
        ) : null}
      </Row>
      <ReactionChips reaction={reaction} />
    </ToneCard>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
  thumbnail: { borderRadius: radius.field, height: 64, width: 64 },
});
