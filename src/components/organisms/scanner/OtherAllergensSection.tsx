import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WrapRow } from '@/components/atomic/Layout';
import { StatusChip } from '@/components/atomic/StatusChip';
import { Section } from '@/components/molecules/Section';
import type { ScanResult } from '@/domain/scanner/checkScan';

export function OtherAllergensSection({ result }: { result: ScanResult }): ReactNode {
  const { t } = useTranslation();
  const allergenKeys = [...result.otherAllergens, ...result.otherTraces];
  if (allergenKeys.length === 0) {
    return null;
  }

  return (
    <Section title={t('scanner.result.otherAllergens')}>
      <WrapRow>
        {allergenKeys.map(key => {
          const allergen = t(`allergens.${key}`);
          const isTrace = result.otherTraces.includes(key);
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
