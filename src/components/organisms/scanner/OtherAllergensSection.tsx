import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WrapRow } from '@/components/atomic/Layout';
import { StatusChip } from '@/components/atomic/StatusChip';
import { Section } from '@/components/molecules/Section';
import type { ScanResult } from '@/domain/scanner/checkScan';

/** The common allergens on the label that no child in `results` is allergic to. */
export function OtherAllergensSection({ results }: { results: ScanResult[] }): ReactNode {
  const { t } = useTranslation();
  const keyLists = results.map(result => [...result.otherAllergens, ...result.otherTraces]);
  const allergenKeys = keyLists[0]?.filter(key => keyLists.every(keys => keys.includes(key))) ?? [];
  if (allergenKeys.length === 0) {
    return null;
  }

  return (
    <Section title={t('scanner.result.otherAllergens')}>
      <WrapRow>
        {allergenKeys.map(key => {
          const allergen = t(`allergens.${key}`);
          const isTrace = results[0]?.otherTraces.includes(key);
          return (
            <StatusChip
              key={key}
              tone='neutral'
              picture={key}
              label={isTrace ? t('scanner.result.otherTrace', { allergen }) : allergen}
            />
          );
        })}
      </WrapRow>
    </Section>
  );
}
