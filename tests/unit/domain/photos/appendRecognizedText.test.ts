import { appendRecognizedText } from '@/domain/photos/appendRecognizedText';

test.each([
  ['the first photo', '', 'Rice,\nsalt', 'Rice,\nsalt'],
  ['a photo without text', 'Rice, ', '', 'Rice, '],
  ['a second photo', 'Rice,\nsalt.\n', 'May contain milk', 'Rice,\nsalt.\nMay contain milk'],
  ['an overlap', 'Rice,\nsugar,\nsalt.', 'Sugar ,\nsalt.\nMilk', 'Rice,\nsugar,\nsalt.\nMilk'],
  ['a repeated photo', 'Rice,\nsalt', 'Rice,\nsalt', 'Rice,\nsalt'],
  ['a repeated line outside the overlap', '1 egg\nIcing', '1 egg', '1 egg\nIcing\n1 egg'],
])('appends %s', (_name, text, recognizedText, expected) => {
  expect(appendRecognizedText(text, recognizedText)).toBe(expected);
});
