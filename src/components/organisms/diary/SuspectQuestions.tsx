import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAllergenPicture } from '@/assets/pictures/pictureLookup';
import { ActionButton } from '@/components/atomic/ActionButton';
import { AppText, Caption } from '@/components/atomic/AppText';
import { IconAction } from '@/components/atomic/IconAction';
import { ButtonRow, Row } from '@/components/atomic/Layout';
import { Picture } from '@/components/atomic/Picture';
import { ToneCard } from '@/components/atomic/ToneCard';
import { ListCard } from '@/components/molecules/ListRow';
import { getAllergenIdentity } from '@/domain/children/allergenIdentity';
import { findOpenCauses } from '@/domain/diary/suspectedFoods';
import { buildUpdate } from '@/domain/records/recordChanges';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useChildProfile } from '@/hooks/useFamily';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import { formatAllergen, formatAllergenList } from '@/presenters/formatters';
import { getAllergenId, type Allergen } from '@/schemas/allergenKeys';
import type { Reaction } from '@/schemas/reaction';
import { layout } from '@/styles/layout';

/** Asks, for each possible cause of `reaction`, whether to add it as an allergy or rule it out. */
export function SuspectQuestions({ reaction }: { reaction: Reaction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeRecords = useWriteRecords();
  const { childId, ruledOutAllergenIds: ruledOutIds } = reaction;
  const profile = useChildProfile(childId);
  const causes = findOpenCauses({ ...reaction, ruledOutAllergenIds: [] }, profile);
  const ruleOutAction = useAsyncAction('ruleOutFood', (ruledOutAllergenIds: string[]) =>
    writeRecords([buildUpdate(reaction, { ruledOutAllergenIds })])
  );

  function addAllergy(allergen: Allergen): void {
    const outgrownAllergy = profile.outgrownAllergies.find(
      allergy => getAllergenIdentity(allergy) === getAllergenIdentity(allergen)
    );
    const severity = reaction.severity === 'anaphylaxis' ? 'anaphylaxisRisk' : reaction.severity;
    navigation.navigate('EditAllergy', {
      childId,
      allergyId: outgrownAllergy?.id,
      suggestedFields: {
        ...allergen,
        ...(severity && { severity }),
        confirmed: false,
        toleratedForms: [],
        outgrownDate: null,
      },
    });
  }

  return causes.map(({ allergen }) => {
    const allergenId = getAllergenId(allergen);
    const name = formatAllergenList([allergen]);
    const picture = <Picture name={getAllergenPicture(allergen)} backdrop='sand' />;
    return ruledOutIds.includes(allergenId) ? (
      <ListCard
        key={allergenId}
        leading={picture}
        title={formatAllergen(allergen)}
        description={t('diary.suspects.ruledOut')}
        trailing={
          <IconAction
            icon='undo'
            label={t('diary.suspects.reopen', { name })}
            onPress={() => ruleOutAction.run(ruledOutIds.filter(id => id !== allergenId))}
          />
        }
      />
    ) : (
      <ToneCard key={allergenId}>
        <Row gap='md'>
          {picture}
          <View style={layout.fill}>
            <AppText variant='titleMedium'>{t('diary.suspects.question', { name })}</AppText>
            <Caption>{t('diary.suspects.questionHint')}</Caption>
          </View>
        </Row>
        <ButtonRow>
          <ActionButton
            variant='tonal'
            label={t('diary.suspects.add')}
            aria-label={t('diary.suspects.addLabel', { name })}
            onPress={() => addAllergy(allergen)}
          />
          <ActionButton
            variant='outlined'
            label={t('diary.suspects.ruleOut')}
            aria-label={t('diary.suspects.ruleOutLabel', { name })}
            onPress={() => ruleOutAction.run([...ruledOutIds, allergenId])}
          />
        </ButtonRow>
      </ToneCard>
    );
  });
}
