import { formatContactLabel, formatElapsedTime } from '@/presenters/emergencyText';

import { buildChild } from '../../../dev/fixtures/children';
import { buildContact } from '../../../dev/fixtures/emergency';
import { createDocumentSource } from '../../support/documentSources';

test.each([
  [0, '0:00'],
  [78, '1:18'],
  [3725, '1:02:05'],
])('formats %i elapsed seconds as %s', (seconds, expected) => {
  expect(formatElapsedTime(seconds)).toBe(expected);
});

test.each([
  ['Mum', 'Dad', 'Mum'],
  ['Mum', 'Mum', 'Nina'],
  ['', 'Dad', 'Nina'],
])(
  'a contact with role=%j beside one with role=%j has the label %s',
  (role, otherRole, expected) => {
    const [contact] = createDocumentSource([
      buildChild('Ada'),
      buildContact('ada', 'Nina', { role }),
    ]).contacts;
    const otherContact = { ...contact!, id: 'other', role: otherRole };

    expect(formatContactLabel(contact!, [contact!, otherContact])).toBe(expected);
  }
);
