import '@/translations/i18n';

import { t } from 'i18next';

import { joinDetails } from '@/presenters/formatters';
import { isolateText } from '@/translations/isolateText';

test('left-to-right text is unchanged', () => {
  expect(isolateText('Nina 020 7946 0958')).toBe('Nina 020 7946 0958');
});

test.each(['שרה', 'ليلى'])('the name %s is isolated from the number after it', name => {
  expect(joinDetails(name, '020 7946 0958')).toBe(`\u2068${name}\u2069 · 020 7946 0958`);
});

test('digit groups inside right-to-left text keep their order', () => {
  expect(isolateText('אמא 020 7946 0958')).toContain('\u2066020 7946 0958\u2069');
});

test.each(['202-555-0143', '(020) 7946 0958', '+44 (0)20 7946 0958', '+447700900123'])(
  '%s inside right-to-left text is isolated whole',
  number => {
    expect(isolateText(`اتصل ${number}`)).toContain(`\u2066${number}\u2069`);
  }
);

test('an interpolated right-to-left name is isolated', () => {
  expect(t('emergency.timer.title', { name: 'שרה' })).toBe('\u2068שרה\u2069 · emergency');
});
