import { parseApiUrl } from '../parseApiUrl';

test.each([undefined, 'http://api.example', 'http://localhost:8080'])(
  'a release build refuses %s',
  (url) => {
    expect(() => parseApiUrl(url, false)).toThrow('EXPO_PUBLIC_API_URL');
  },
);

test('a development build accepts plain HTTP', () => {
  expect(parseApiUrl('http://localhost:8080/', true)).toBe('http://localhost:8080');
});
