import { parseServerUrl } from './serverUrl';

test.each([undefined, '', 'tallybox.test', 'http://tallybox.test', 'https://'])(
  'a release refuses the address %p',
  (value) => expect(() => parseServerUrl(value, true)).toThrow('EXPO_PUBLIC_SERVER_URL'),
);

test('a debug build accepts HTTP', () => {
  expect(parseServerUrl('http://localhost:8080', false)).toBe('http://localhost:8080');
});

test('a trailing slash is removed', () => {
  expect(parseServerUrl('https://tallybox.test/api/', true)).toBe('https://tallybox.test/api');
});
