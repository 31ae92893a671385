import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/atomic/IconAction';
import { Picture } from '@/components/atomic/Picture';
import { StatusChip } from '@/components/atomic/StatusChip';
import { ListRow } from '@/components/molecules/ListRow';
import type { AllergenHistory, FoodEvent } from '@/domain/trials/allergenHistory';
import { useOpenTrial } from '@/hooks/trials/useOpenTrial';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatAllergyStatus } from '@/presenters/allergyText';
import { formatAllergen, formatSeverity, joinDetails } from '@/presenters/formatters';
import { formatDatedOutcome, formatLastEntry, formatTrialTitle } from '@/presenters/trialsText';
import type { Allergy } from '@/schemas/allergy';

import { CONFLICT_INDICATORS, OUTCOME_INDICATORS } from './trialIndicators';

interface AllergenHistoryRowProps {
  childId: string;
  history: AllergenHistory;
  outgrownAllergy: Allergy | undefined;
  now: Date;
}

/** A step of a milk ladder must not read as milk that was drunk. */
function formatEventFood({ origin, food }: FoodEvent): string {
  return origin.recordType === 'foodTrial' ? formatTrialTitle(origin) : food;
}

export function AllergenHistoryRow({
  childId,
  history,
  outgrownAllergy,
  now,
}: AllergenHistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTrial = useOpenTrial();
  const dates = useDateFormatter();
  const { allergenKey, allergies, lastExposure, reaction } = history;
  const event = reaction ?? lastExposure;
  const food = t(`allergens.${allergenKey}`);

  function openEvent({ origin }: FoodEvent): void {
    if (origin.recordType === 'reaction') {
      navigation.navigate('Reaction', { childId, reactionId: origin.id });
    } else {
      openTrial(origin);
    }
  }

  return (
    <ListRow
      title={food}
      description={
        lastExposure &&
        joinDetails(formatLastEntry(lastExposure, dates, now), formatEventFood(lastExposure))
      }
      leading={<Picture name={allergenKey} backdrop='sand' />}
      onPress={event && (() => openEvent(event))}
      trailing={
        history.group === 'untried' && (
          <IconAction
            icon='plus'
            label={t('trials.history.addTaste', { food })}
            onPress={() => navigation.navigate('FirstTaste', { childId, food })}
          />
        )
      }
    >
      {allergies.map(allergy => (
        <StatusChip
          key={allergy.id}
          {...CONFLICT_INDICATORS.contains}
          label={joinDetails(
            allergy.customName && formatAllergen(allergy),
            formatSeverity(allergy),
            !allergy.confirmed && t('trials.history.unconfirmed')
          )}
        />
      ))}
      {reaction && (
        <StatusChip
          {...OUTCOME_INDICATORS[reaction.outcome]}
          label={joinDetails(formatDatedOutcome(reaction, dates), formatEventFood(reaction))}
        />
      )}
      {outgrownAllergy && (
        <StatusChip
          tone='neutral'
          icon='history'
          label={formatAllergyStatus(outgrownAllergy, dates)}
        />
      )}
    </ListRow>
  );
}
