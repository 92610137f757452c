import { parseApiUrl } from '~/config/apiUrl';

const RELEASE = { isHttpAllowed: false };

test('a release build accepts HTTPS', () => {
  expect(parseApiUrl('https://api.example.com/v1', RELEASE)).toBe('https://api.example.com/v1');
});

test('a release build rejects HTTP', () => {
  expect(parseApiUrl('http://api.example.com', RELEASE)).toBeNull();
});

test('a development build accepts HTTP', () => {
  expect(parseApiUrl('http://127.0.0.1:8000', { isHttpAllowed: true })).toBe(
    'http://127.0.0.1:8000'
  );
});

test.each([undefined, '', 'api.example.com', 'ftp://example.com'])('%p is no address', (value) => {
  expect(parseApiUrl(value, { isHttpAllowed: true })).toBeNull();
});
