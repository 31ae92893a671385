import { encodeUrl } from '@/adapters/core/encodeUrl';

// This is an integration test so that it uses Expo's `URL`, as a phone does, and not Node's.

const ORIGIN = 'https://images.example.test:8443';
const PRINTABLE_ASCII = String.fromCharCode(
  ...Array.from({ length: 95 }, (_, index) => index + 32)
);

const CASES = [
  ['a space', '/lemon cake.jpg', '/lemon%20cake.jpg'],
  ['non-ASCII text', '/crème-🍰.jpg?q=é', '/cr%C3%A8me-%F0%9F%8D%B0.jpg?q=%C3%A9'],
  ['a narrow no-break space', '/9.41\u202fPM.png', '/9.41%E2%80%AFPM.png'],
  ['brackets', '/a[1].jpg?size[]=2', '/a%5B1%5D.jpg?size%5B%5D=2'],
  ['ASCII symbols', '/a|b^c.jpg?q={1|2}`\\', '/a%7Cb%5Ec.jpg?q=%7B1%7C2%7D%60%5C'],
  ['a literal percent sign', '/100%-rye.jpg?w=50%', '/100%25-rye.jpg?w=50%25'],
  ['partly encoded text', '/a%20b c%2fd.jpg', '/a%20b%20c%2fd.jpg'],
  ['a second number sign', '/a.jpg#b#c', '/a.jpg#b%23c'],
];

test.each(CASES)('encodes %s', (_, path, expectedPath) => {
  expect(encodeUrl(ORIGIN + path)).toBe(ORIGIN + expectedPath);
});

test.each([
  `${ORIGIN}/x=/filters:format(jpg)/w_300,h_200/a@2x.jpg?url=https%3A%2F%2Fb&sig=a+b/c==;~*!$`,
  'mailto:team@pipkin.example?subject=Pipkin%202',
])('keeps the valid URL %s', url => {
  expect(encodeUrl(url)).toBe(url);
});

test('is idempotent for each printable ASCII character in each component', () => {
  const urls = [...PRINTABLE_ASCII].map(character =>
    encodeUrl(`${ORIGIN}/a${character}b?c${character}d#e${character}f`)
  );

  expect(urls.map(encodeUrl)).toEqual(urls);
});
