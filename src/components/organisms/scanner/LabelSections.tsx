import type { ReactNode } from 'react';

import type { ChildResult } from '@/domain/scanner/checkFamily';
import { getCurrentLabel } from '@/domain/scanner/labelVersions';
import type { LabelRecord } from '@/domain/scanner/productIdentity';

import { IngredientsSection } from './IngredientsSection';
import { OtherAllergensSection } from './OtherAllergensSection';
import { SiblingSection } from './SiblingSection';
import { SourceCredit } from './SourceCredit';

interface LabelSectionsProps {
  /** The chosen child's result first. */
  childResults: ChildResult[];
  records: LabelRecord[];
}

/** The part of a result below its cards. */
export function LabelSections({ childResults, records }: LabelSectionsProps): ReactNode {
  const results = childResults.map(({ result }) => result);
  const listing = getCurrentLabel(records)?.listing;
  return (
    <>
      <SiblingSection siblingResults={childResults.slice(1)} />
      <OtherAllergensSection results={results} />
      {results[0]?.labels.map((label, index) => (
        <IngredientsSection
          key={index}
          label={label}
          warnings={results.flatMap(({ labels }) => labels[index]?.warnings ?? [])}
        />
      ))}
      {listing && (
        <SourceCredit
          listing={listing}
          hasPicture={records.some(({ photoNames }) => photoNames.length > 0)}
        />
      )}
    </>
  );
}
