import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { parseRecord } from '@/domain/records/parseRecord';
import type { ImportPreview } from '@/domain/sync/importPreview';
import { formatAllergen, formatList } from '@/presenters/formatters';
import { formatAddedCounts } from '@/presenters/importText';
import type { StoredRecord } from '@/schemas/recordEnvelope';

/** Names the children and allergies that an import adds, and counts the rest. */
export function ImportAdditionList({ preview }: { preview: ImportPreview }): ReactNode {
  const { t } = useTranslation();
  const { addedChildren, addedAllergies, childNames } = preview;
  const counts = formatAddedCounts(preview);

  function formatAllergy(storedRecord: StoredRecord): string {
    const record = parseRecord(storedRecord);
    return record?.recordType === 'allergy'
      ? formatAllergen(record)
      : t('backup.review.unreadable');
  }

  return (
    <ListGroup>
      {addedChildren.length > 0 && (
        <ListRow
          title={t('backup.review.childCount', { count: addedChildren.length })}
          description={formatList(addedChildren.map(child => String(child.name)))}
          leading={<IconBadge icon='account-plus-outline' />}
        />
      )}
      {[...Map.groupBy(addedAllergies, allergy => allergy.childId)].map(([childId, allergies]) => (
        <ListRow
          key={childId}
          title={t('backup.review.allergyCount', {
            count: allergies.length,
            name: childNames.get(childId) ?? t('backup.review.unknownChild'),
          })}
          description={formatList(allergies.map(formatAllergy))}
          leading={<IconBadge icon='food-off-outline' />}
        />
      ))}
      {counts.length > 0 && (
        <ListRow
          title={t('backup.review.otherRecords')}
          description={formatList(counts)}
          leading={<IconBadge icon='file-plus-outline' />}
        />
      )}
    </ListGroup>
  );
}
