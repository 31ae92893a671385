import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { WrongTimeChip } from '@/components/molecules/WrongTimeChip';
import { isImplausibleTime } from '@/domain/dates/futureTime';
import { getDoseRangeStart } from '@/domain/medicines/doseSlots';
import { isDoseTaken } from '@/domain/oit/prescriptions';
import { usePlanDoses } from '@/hooks/oit/useOitDoses';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/presenters/formatters';
import { formatOitDoseDetails } from '@/presenters/oitText';
import type { OitDose, OitPlan } from '@/schemas/oit';

import { DoseReactionChip } from './DoseReactionChip';

interface LastOitDoseCardProps {
  plan: OitPlan;
  /** The latest entries of `plan`. */
  planDoses: OitDose[];
  /** The dose that the form saves, which is not listed. */
  doseId: string;
}

/** Shows the latest entry and, if it is skipped or future-dated, the last taken dose. */
export function LastOitDoseCard({ plan, planDoses, doseId }: LastOitDoseCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatRelativeTime } = useDateFormatter();
  const now = useNow();
  const { data: recentDoses = [] } = usePlanDoses(plan, { minSortKey: getDoseRangeStart(now) });
  const duplicatePlanDoses = recentDoses.filter(dose => dose.parentId !== plan.id);
  const latestDoses = [...planDoses, ...duplicatePlanDoses]
    .filter(dose => dose.id !== doseId)
    .sort((first, second) => Date.parse(second.takenAt) - Date.parse(first.takenAt));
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
