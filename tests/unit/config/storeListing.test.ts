import { readFileSync } from 'node:fs';

import { SLIDES } from '../../storeListing/slides';

const MAX_LENGTHS = {
  'name.txt': 30,
  'description.txt': 4000,
  'ios/subtitle.txt': 30,
  'ios/promotional-text.txt': 170,
  'ios/keywords.txt': 100,
  'android/short-description.txt': 80,
};

const DISCLAIMER =
  'Pipkin is not a medical device and does not diagnose, treat, cure or prevent any medical condition.';
const CLAIM_PATTERN =
  /\b(safe\w*|allergen-free|guarantee\w*|protect\w*|prevents?|cures?|treats?|diagnoses?|approved|clinically)\b/i;

function readListingText(fileName: string) {
  return readFileSync(`store-listing/en/text/${fileName}`, 'utf8').trim();
}

test.each(Object.entries(MAX_LENGTHS))('%s has at most %i characters', (fileName, maxLength) => {
  expect(readListingText(fileName).length).toBeLessThanOrEqual(maxLength);
});

test.each(Object.keys(MAX_LENGTHS))('%s makes no safety or medical claim', fileName => {
  expect(readListingText(fileName).replace(DISCLAIMER, '')).not.toMatch(CLAIM_PATTERN);
});

test('the screenshot captions make no safety or medical claim', () => {
  const captions = SLIDES.flatMap(({ titleLines, subtitle }) => [...titleLines, subtitle]);

  expect(captions.join('\n')).not.toMatch(CLAIM_PATTERN);
});

test('the description has the disclaimer that Google Play requires', () => {
  expect(readListingText('description.txt')).toContain(DISCLAIMER);
});
