import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, Heading } from '@/components/atomic/AppText';
import { Row, WrapRow } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { ChoiceChips } from '@/components/molecules/ChoiceChips';
import { QueryView } from '@/components/molecules/QueryView';
import { parseCalendarDate, toCalendarDate } from '@/domain/dates/calendarDate';
import { createDoseChart } from '@/domain/oit/doseChart';
import { useLatestDoses } from '@/hooks/oit/useOitDoses';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatChartNotes, formatDoseHistory } from '@/presenters/oitText';
import type { OitDose, OitPlan } from '@/schemas/oit';
import { layout } from '@/styles/layout';

import { DoseMarkerIcon } from './DoseMarkerIcon';
import { DosePlot } from './DosePlot';

const RECENT_DOSE_LIMIT = 90;
const MAX_DOSE_LIMIT = 5000;

interface DoseChartContentProps {
  plan: OitPlan;
  /** Newest first. */
  latestDoses: OitDose[];
  /** `YYYY-MM-DD`, or null to end the time axis at the last dose. */
  minEndDate: string | null;
}

function DoseChartContent({ plan, latestDoses, minEndDate }: DoseChartContentProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const doses = [...latestDoses].reverse();
  const chart = createDoseChart(
    plan,
    doses,
    minEndDate ? parseCalendarDate(minEndDate) : undefined
  );
  if (!chart) {
    return null;
  }
  const markerKinds = [...new Set(chart.markers.map(marker => marker.kind))]
    .filter(kind => kind !== 'isolated')
    .sort();
  const notes = formatChartNotes(chart);

  return (
    <>
      <DosePlot chart={chart} />
      {markerKinds.length > 0 && (
        <WrapRow gap='md'>
          {markerKinds.map(kind => (
            <Row key={kind} gap='xs'>
              <DoseMarkerIcon kind={kind} />
              <Caption variant='bodySmall'>
                {t(kind === 'disputed' ? 'conflicts.chip' : `oit.chart.markers.${kind}`)}
              </Caption>
            </Row>
          ))}
        </WrapRow>
      )}
      <Caption>{formatDoseHistory(plan, doses, formatter)}</Caption>
      {notes ? <Caption variant='bodySmall'>{notes}</Caption> : null}
      {doses.length === MAX_DOSE_LIMIT && (
        <Caption variant='bodySmall'>{t('oit.chart.truncated')}</Caption>
      )}
    </>
  );
}

/** Loads the whole history only on request, so that opening a long plan stays fast. */
export function DoseChartCard({ plan, now }: { plan: OitPlan; now: Date }): ReactNode {
  const { t } = useTranslation();
  const [doseLimit, setDoseLimit] = useState(RECENT_DOSE_LIMIT);
  const result = useLatestDoses(plan.id, doseLimit);
  const hasLongHistory = doseLimit > RECENT_DOSE_LIMIT || result.data?.length === doseLimit;

  return (
    <ToneCard>
      <WrapRow>
        <Heading style={layout.grow}>{t('oit.chart.title')}</Heading>
        <Caption>{t('oit.chart.unit')}</Caption>
      </WrapRow>
      {hasLongHistory && (
        <ChoiceChips
          label={t('oit.chart.range')}
          options={[
            { value: RECENT_DOSE_LIMIT, label: t('oit.chart.ranges.recent') },
            { value: MAX_DOSE_LIMIT, label: t('oit.chart.ranges.all') },
          ]}
          value={doseLimit}
          onChange={setDoseLimit}
        />
      )}
      <QueryView result={result}>
        {latestDoses => (
          <DoseChartContent
            plan={plan}
            latestDoses={latestDoses}
            minEndDate={plan.active ? toCalendarDate(now) : null}
          />
        )}
      </QueryView>
    </ToneCard>
  );
}
