import { getMaxWordWidth } from '@/styles/wordWidth';

const FONT_FAMILY = 'Figtree_400Regular';

test.each([
  ['Zoë', 'Zoe'],
  ['Zoe\u0308', 'Zoe'],
  ['Nguyễn', 'Nguyen'],
])('%s has the width of %s', (text, plainText) => {
  expect(getMaxWordWidth(text, FONT_FAMILY)).toBe(getMaxWordWidth(plainText, FONT_FAMILY));
});

test.each([
  ['Korean', '땅콩버터샌드위치'],
  ['Chinese', '花生酱三明治'],
  ['Thai', 'เนยถั่ว'],
])('%s text, which can break anywhere, has no word width', (_language, text) => {
  expect(getMaxWordWidth(text, FONT_FAMILY)).toBe(0);
});
