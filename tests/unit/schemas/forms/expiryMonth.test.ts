import { formatExpiryMonthInput, parseExpiryMonth } from '@/schemas/forms/expiryMonth';

test.each([
  '03/2027',
  '3/27',
  '03-27',
  '03.2027',
  ' 03 / 2027 ',
  '03 2027',
  '0327',
  '032027',
  '2027-03',
  '2027/3',
  '202703',
  'MAR 2027',
  'mar27',
  'Mar. 2027',
  'March ’27',
  '2027 MAR',
  'EXP 03/2027',
  'Exp. date: 03/27',
  'EXP03/27',
  'Use by 03/2027',
  '０３／２０２７',
])('reads "%s" as March 2027', text => {
  expect(parseExpiryMonth(text)).toBe('2027-03');
});

test.each([
  '',
  '2027',
  '13/27',
  '00/27',
  '27/03',
  '3/7',
  '03/202',
  '03/20277',
  '05/03/2027',
  '2027-03-05',
  'MA 2027',
  'lot 27',
  '-3/27',
])('rejects "%s"', text => {
  expect(parseExpiryMonth(text)).toBeNull();
});

test('parses the text that it formats', () => {
  expect(parseExpiryMonth(formatExpiryMonthInput('2028-11'))).toBe('2028-11');
});
