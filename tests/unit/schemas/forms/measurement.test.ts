import { parseMeasurement } from '@/schemas/forms/measurement';

test.each([
  ['skinPrick', '7', '=', 7],
  ['skinPrick', '7x5', '=', 6],
  ['skinPrick', '7 mm × 5 mm', '=', 6],
  ['skinPrick', '0', '=', 0],
  ['specificIge', '<0.1', '<', 0.1],
  ['specificIge', '0,35', '=', 0.35],
  ['specificIge', '> 100 kUA/L', '>', 100],
  ['specificIge', '<=.35', '≤', 0.35],
])('parses the %s result "%s"', (kind, text, comparator, value) => {
  expect(parseMeasurement(text, kind)).toEqual({ comparator, value });
});

test.each([
  ['skinPrick', '3+'],
  ['skinPrick', '7 5'],
  ['skinPrick', '0.7 cm'],
  ['specificIge', 'class 3'],
  ['specificIge', '7x5'],
  ['specificIge', '1,250'],
  ['foodChallenge', '7'],
])('leaves the %s result "%s" unparsed', (kind, text) => {
  expect(parseMeasurement(text, kind)).toBeNull();
});
