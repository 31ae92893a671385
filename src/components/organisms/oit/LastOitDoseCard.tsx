import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { WrongTimeChip } from '@/components/molecules/WrongTimeChip';
import { isImplausibleTime } from '@/domain/dates/futureTime';
import { isDoseTaken } from '@/domain/oit/prescriptions';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/presenters/formatters';
import { formatOitDoseDetails } from '@/presenters/oitText';
import type { OitDose } from '@/schemas/oit';

import { DoseReactionChip } from './DoseReactionChip';

/** Shows the first of `latestDoses` and, if it is skipped or future-dated, the last taken dose. */
export function LastOitDoseCard({ latestDoses }: { latestDoses: OitDose[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatRelativeTime } = useDateFormatter();
  const now = useNow();
  const lastTakenDose = latestDoses.find(
    dose => isDoseTaken(dose) && !isImplausibleTime(dose.takenAt, now)
  );
  const doses = latestDoses.filter((dose, index) => index === 0 || dose === lastTakenDose);
  const badge = <IconBadge icon='history' tone='neutral' />;

  return (
    <ListGroup>
      {doses.length === 0 && (
        <ListRow title={t('oit.dose.none')} description={t('oit.dose.noneHint')} leading={badge} />
      )}
      {doses.map(dose => (
        <ListRow
          key={dose.id}
          title={t(dose === lastTakenDose ? 'oit.dose.lastTaken' : 'oit.dose.lastEntry', {
            time: formatRelativeTime(dose.takenAt, now),
          })}
          description={joinDetails(formatDateTime(dose.takenAt, now), formatOitDoseDetails(dose))}
          leading={badge}
        >
          <DoseReactionChip dose={dose} />
          <WrongTimeChip instant={dose.takenAt} now={now} />
        </ListRow>
      ))}
    </ListGroup>
  );
}
