import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WrapRow } from '@/components/atomic/Layout';
import { StatusChip } from '@/components/atomic/StatusChip';
import type { ScanResult } from '@/domain/scanner/checkScan';
import { summarizeResult } from '@/domain/scanner/scanSummary';
import { formatFindings } from '@/presenters/scannerText';

import { VERDICT_STYLES } from './verdictStyles';

/** A definite allergen has the solid red chip that it has in a recipe. */
const CHIP_STYLES: typeof VERDICT_STYLES = {
  ...VERDICT_STYLES,
  contains: { ...VERDICT_STYLES.contains, tone: 'emergency' },
};

interface FindingChipsProps {
  result: ScanResult;
  /** Further chips for the same row. */
  children?: ReactNode;
}

export function FindingChips({ result, children }: FindingChipsProps): ReactNode {
  const { t } = useTranslation();
  const unrecognizedCount = result.unrecognizedIngredients.length;
  return (
    <WrapRow gap='xs'>
      {formatFindings(summarizeResult(result)).map(({ verdict, text }) => (
        <StatusChip key={verdict} {...CHIP_STYLES[verdict]} label={text} />
      ))}
      {result.insufficientLabel && result.verdict !== 'insufficientData' && (
        <StatusChip
          {...CHIP_STYLES.insufficientData}
          label={t('scanner.verdicts.insufficientData')}
        />
      )}
      {result.verdict === 'noMatch' && unrecognizedCount > 0 && (
        <StatusChip
          tone='info'
          icon='help-circle-outline'
          label={t('scanner.result.unrecognizedCount', { count: unrecognizedCount })}
        />
      )}
      {children}
    </WrapRow>
  );
}
