import * as fc from 'fast-check';

import { appendInternationalNumber, parsePhoneNumber } from '@/domain/emergency/phoneNumber';

test.each([
  ['+44 (0)7700 900-123', 'GB', '+447700900123'],
  ['+44 07700 900123', null, '+447700900123'],
  ['(+44) (0)20 7946 0321', 'GB', '+442079460321'],
  ['0044 (0) 7700 900123', 'GB', '+447700900123'],
  ['0044 07700 900123', 'GB', '+447700900123'],
  ['0044 07700 900123', 'US', '+447700900123'],
  ['0011 44 7700 900123', 'AU', '+447700900123'],
  ['0049 6221 1234567', 'DE', '+4962211234567'],
  ['+39 06 1234 5678', 'GB', '+390612345678'],
  ['000', 'AU', '000'],
  ['15', 'FR', '15'],
  ['911 112 118', 'ES', '911112118'],
  ['999 123 120', 'PE', '999123120'],
  ['9-1-1', 'US', '911'],
  ['(02) 5550 1234', 'AU', '0255501234'],
  ['202.555.0143', 'US', '2025550143'],
  ['1 202 555 0143', 'US', '12025550143'],
  ['030/23125 123', 'DE', '03023125123'],
  ['Tel: 07700\u00a0900123', 'GB', '07700900123'],
  ['07700 900123 (work)', 'GB', '07700900123'],
  ['\u202a+1 202\u2011555\u20110143\u202c', 'GB', '+12025550143'],
  ['＋４４ ７７００ ９００１２３', 'GB', '+447700900123'],
  ['٠٧٧٠٠ ٩٠٠١٢٣', 'GB', '07700900123'],
  ['020 7946 0321 ext. 24', 'GB', '02079460321,24'],
  ['020 7946 0321 (Ext 24)', 'GB', '02079460321,24'],
  ['202-555-0143 x7', 'US', '2025550143,7'],
  ['202-555-0143, extension 7', 'US', '2025550143,7'],
  ['202-555-0143 #7', 'US', '2025550143,7'],
  ['202-555-0143,7', 'US', '2025550143,7'],
])('dials %j in region %s as %s', (text, regionCode, dialString) => {
  expect(parsePhoneNumber(text, regionCode)).toEqual({ dialString, warning: null });
});

test.each([
  ['999 112', '999'],
  ['999 112 911', '999'],
  ['999/112', '999'],
  ['999, 112', '999'],
  ['999 or 112', '999'],
  ['07700 900123 (2)', '07700900123'],
  ['07700 900123 07700 900456', '07700900123'],
  ['07700 900123, 07700 900456', '07700900123'],
  ['07700 900123 or 07700 900456', '07700900123'],
  ['01632 960123/4', '01632960123'],
])('dials only the first number of %j and warns', (text, dialString) => {
  expect(parsePhoneNumber(text, 'GB')).toEqual({ dialString, warning: 'ignoredDigits' });
});

test.each(['07700 9', '+44 7700', '077009001234', 'O7700 900123', '*21*900123#', '99'])(
  'warns that %j is not a recognized number',
  text => {
    expect(parsePhoneNumber(text, 'GB').warning).toBe('unrecognized');
  }
);

test('an extension is dialled after a pause when the region is unknown', () => {
  expect(parsePhoneNumber('020 7946 0321 ext. 24', null).dialString).toBe('02079460321,24');
});

test('a dial string holds only characters that are safe in a tel: URL', async () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789+() -/x#,;?&*') });

  await fc.assert(
    fc.property(textArbitrary, text =>
      /^\+?\d*(,\d+)?$/.test(parsePhoneNumber(text, 'GB').dialString)
    ),
    { seed: 1, numRuns: 2000 }
  );
});

test.each([
  ['07700 900123', '07700 900123 / +44 7700 900123'],
  ['020 7946 0321 x24', '020 7946 0321 x24 / +44 20 7946 0321 x24'],
  ['+44 7700 900123', '+44 7700 900123'],
  ['07700 9', '07700 9'],
  ['111', '111'],
])('prints %j for use abroad as %j', (text, expected) => {
  expect(appendInternationalNumber(text, 'GB')).toBe(expected);
});
