import type { ReactNode } from 'react';

import { WrapRow } from '@/components/atomic/Layout';
import { StatusChip } from '@/components/atomic/StatusChip';
import type { Finding } from '@/presenters/scannerText';

import { VERDICT_STYLES } from './verdictStyles';

/** A definite allergen has the solid red chip that it has in a recipe. */
const CHIP_STYLES: typeof VERDICT_STYLES = {
  ...VERDICT_STYLES,
  contains: { ...VERDICT_STYLES.contains, tone: 'emergency' },
};

interface FindingChipsProps {
  findings: Finding[];
  /** Further chips for the same row. */
  children?: ReactNode;
}

export function FindingChips({ findings, children }: FindingChipsProps): ReactNode {
  return (
    <WrapRow gap='xs'>
      {findings.map(({ kind, text }, index) => (
        <StatusChip key={index} {...CHIP_STYLES[kind]} label={text} />
      ))}
      {children}
    </WrapRow>
  );
}
