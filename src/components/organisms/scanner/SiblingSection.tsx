import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { ChildAvatar } from '@/components/organisms/children/ChildAvatar';
import type { ChildResult } from '@/domain/scanner/checkFamily';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatScanFindings } from '@/presenters/scannerText';

import { FindingChips } from './FindingChips';

/** Lists the siblings whose result the warning cards do not give in full. */
export function SiblingSection({ siblingResults }: { siblingResults: ChildResult[] }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const listedResults = siblingResults.filter(
    ({ result }) => result.warnings.length === 0 || result.insufficientLabel
  );
  if (listedResults.length === 0) {
    return null;
  }

  return (
    <Section title={t('scanner.result.family')}>
      <ListGroup>
        {listedResults.map(childResult => {
          const { child } = childResult.profile;
          return (
            <ListRow key={child.id} title={child.name} leading={<ChildAvatar child={child} />}>
              <FindingChips findings={formatScanFindings([childResult], child.id, dates)} />
            </ListRow>
          );
        })}
      </ListGroup>
    </Section>
  );
}
