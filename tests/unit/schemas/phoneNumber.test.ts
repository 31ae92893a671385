import * as fc from 'fast-check';

import { parsePhoneNumber } from '@/schemas/phoneNumber';

test.each([
  ['+44 (0)7700 900-123', '+447700900123'],
  ['+44 07700 900123', '+447700900123'],
  ['(+44) (0)20 7946 0321', '+442079460321'],
  ['0044 (0) 7700 900123', '00447700900123'],
  ['+39 06 1234 5678', '+390612345678'],
  ['000', '000'],
  ['15', '15'],
  ['9-1-1', '911'],
  ['(02) 5550 1234', '0255501234'],
  ['202.555.0143', '2025550143'],
  ['030/23125 123', '03023125123'],
  ['Tel: 07700\u00a0900123', '07700900123'],
  ['\u202a+1 202\u2011555\u20110143\u202c', '+12025550143'],
  ['＋４４ ７７００ ９００１２３', '+447700900123'],
  ['020 7946 0321 ext. 24', '02079460321,24'],
  ['020 7946 0321 (Ext 24)', '02079460321,24'],
  ['202-555-0143 x7', '2025550143,7'],
  ['202-555-0143, extension 7', '2025550143,7'],
  ['202-555-0143 #7', '2025550143,7'],
])('converts %j to the dial string %s', (text, dialString) => {
  expect(parsePhoneNumber(text)).toEqual({ status: 'valid', dialString });
});

test.each([
  ['', 'tooShort'],
  ['+', 'tooShort'],
  ['ext 12', 'tooShort'],
  ['ask at reception', 'invalidCharacters'],
  ['O7700 900123', 'invalidCharacters'],
  ['999 or 112', 'invalidCharacters'],
  ['*21*900123#', 'invalidCharacters'],
  ['07700 900123 07700 900456', 'tooLong'],
  ['07700 900123, 07700 900456', 'tooLong'],
  ['555-0143 / 555-0144', 'tooLong'],
  ['01632 960123/4', 'tooLong'],
  ['999/112', 'tooLong'],
  ['999, 112', 'tooLong'],
])('rejects %j as %s', (text, status) => {
  expect(parsePhoneNumber(text)).toEqual({ status });
});

test('a dial string holds only characters that are safe in a tel: URL', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789+() -/x#,;?&*') });

  fc.assert(
    fc.property(textArbitrary, text => {
      const result = parsePhoneNumber(text);
      return result.status !== 'valid' || /^\+?\d+(,\d+)?$/.test(result.dialString);
    }),
    { seed: 1, numRuns: 2000 }
  );
});
