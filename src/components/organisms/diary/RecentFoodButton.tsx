import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { Caption } from '@/components/atomic/AppText';
import { Picture } from '@/components/atomic/Picture';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { QueryView } from '@/components/molecules/QueryView';
import { filterDistinct } from '@/domain/records/digest';
import { combineResults } from '@/hooks/queryResult';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { formatFoodName, formatSuspectedFood } from '@/presenters/recentFoodText';
import type { Recipe } from '@/schemas/recipe';
import type { Scan } from '@/schemas/scan';

const MAX_SCAN_COUNT = 15;
const MAX_RECIPE_COUNT = 10;

interface RecentFoodProps {
  onSelect: (food: string) => void;
}

function getRecordTime(record: Scan | Recipe): string {
  return record.recordType === 'scan' ? record.scannedAt : record.savedAt;
}

/** Returns the newest record of each name, newest first. */
function listDistinctFoods(records: (Scan | Recipe)[]): (Scan | Recipe)[] {
  const namedRecords = records
    .filter(formatFoodName)
    .sort((first, second) => Date.parse(getRecordTime(second)) - Date.parse(getRecordTime(first)));
  return filterDistinct(namedRecords, formatFoodName);
}

/** Lists the whole family's records, because a food is often checked for only one of those who eat it. */
function RecentFoodDialog({
  onSelect,
  onDismiss,
}: RecentFoodProps & { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useDateFormatter();
  const now = useNow();
  const { data, ...result } = combineResults({
    scans: useRecords({ recordType: 'scan', order: 'descending', limit: MAX_SCAN_COUNT }),
    recipes: useRecords({ recordType: 'recipe', order: 'descending', limit: MAX_RECIPE_COUNT }),
  });

  function renderRow(record: Scan | Recipe): ReactNode {
    return (
      <ListRow
        key={record.id}
        leading={
          <Picture name={record.recordType === 'scan' ? 'scans' : 'recipes'} backdrop='sand' />
        }
        title={formatFoodName(record)}
        description={t(`diary.recentFoods.${record.recordType}`, {
          time: formatRelativeDay(getRecordTime(record), now),
        })}
        onPress={() => {
          onDismiss();
          onSelect(formatSuspectedFood(record));
        }}
      />
    );
  }

  return (
    <AppDialog title={t('diary.recentFoods.title')} onDismiss={onDismiss}>
      <QueryView
        result={{ ...result, data: data && listDistinctFoods([...data.scans, ...data.recipes]) }}
      >
        {records =>
          records.length > 0 ? (
            <ListGroup>{records.map(renderRow)}</ListGroup>
          ) : (
            <Caption>{t('diary.recentFoods.empty')}</Caption>
          )
        }
      </QueryView>
    </AppDialog>
  );
}

export function RecentFoodButton({ onSelect }: RecentFoodProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <ActionButton
        variant='text'
        icon='history'
        label={t('diary.recentFoods.title')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <RecentFoodDialog onSelect={onSelect} onDismiss={() => setIsChoosing(false)} />
      )}
    </>
  );
}
