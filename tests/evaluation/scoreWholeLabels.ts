import { checkLabel } from './engine';
import { readRows, scoreRows, type SetScore } from './scoring';

interface VerdictRow {
  text: string;
  language: string;
  allergy: string;
  /** Each of these is a correct verdict. */
  verdicts: string[];
}

export function scoreWholeLabels(
  directory: string,
  fileName: string,
  targets: { accuracy: number; flaggedRate: number }
): SetScore {
  const outcomes = readRows<VerdictRow>(directory, fileName).map(
    ({ text, language, allergy, verdicts }) => {
      const { verdict } = checkLabel(text, language, allergy);
      return {
        verdicts,
        verdict,
        description: `${verdict} for ${allergy}: ${JSON.stringify(text)}`,
      };
    }
  );
  return scoreRows(fileName, outcomes, [
    {
      name: 'accuracy',
      target: targets.accuracy,
      findFailure: ({ verdicts, verdict, description }) =>
        verdicts.includes(verdict) ? null : `expected [${verdicts}], returned ${description}`,
    },
    {
      name: 'flaggedRate',
      target: targets.flaggedRate,
      isApplicable: ({ verdicts }) => !verdicts.includes('noMatch'),
      findFailure: ({ verdict, description }) => (verdict === 'noMatch' ? description : null),
    },
  ]);
}
