import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChip } from '@/components/atomic/ChoiceChip';
import { Column, WrapRow } from '@/components/atomic/Layout';
import { StatusChip } from '@/components/atomic/StatusChip';
import { findReactionEntry } from '@/domain/trials/allergenHistory';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatDatedOutcome } from '@/presenters/trialsText';
import type { TrialEntry } from '@/schemas/foodTrial';

import { TrialEntryCard } from './TrialEntryCard';
import { OUTCOME_INDICATORS } from './trialIndicators';

const CURRENT_STEP_ENTRY_COUNT = 1;
const PAGE_SIZE = 10;

interface StepEntriesProps {
  /** Newest first. */
  entries: TrialEntry[];
  isCurrent: boolean;
  now: Date;
}

/** The tries of one ladder step. A reaction stays visible while its entry is collapsed. */
export function StepEntries({ entries, isCurrent, now }: StepEntriesProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const [pageCount, setPageCount] = useState(0);
  const visibleCount = (isCurrent ? CURRENT_STEP_ENTRY_COUNT : 0) + pageCount * PAGE_SIZE;
  const hiddenEntries = entries.slice(visibleCount);
  const reactionEntry = findReactionEntry(hiddenEntries);

  return (
    entries.length > 0 && (
      <Column>
        {entries.slice(0, visibleCount).map(entry => (
          <TrialEntryCard key={entry.id} entry={entry} now={now} />
        ))}
        {reactionEntry && (
          <StatusChip
            {...OUTCOME_INDICATORS[reactionEntry.outcome]}
            label={formatDatedOutcome(reactionEntry, dates)}
          />
        )}
        {hiddenEntries.length > 0 && (
          <WrapRow>
            <ChoiceChip
              role='button'
              icon='chevron-down'
              label={t(
                visibleCount === 0 ? 'trials.steps.showTries' : 'trials.steps.showEarlierTries',
                { count: hiddenEntries.length }
              )}
              onPress={() => setPageCount(pageCount + 1)}
            />
          </WrapRow>
        )}
      </Column>
    )
  );
}
