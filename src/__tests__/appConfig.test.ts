import type { ExpoConfig } from 'expo/config';

function loadConfig(apiUrl: string | undefined): ExpoConfig {
  jest.resetModules();
  jest.replaceProperty(process, 'env', { ...process.env, NIGHTJAR_API_URL: apiUrl });
  return jest.requireActual('../../app.config').default;
}

afterEach(() => jest.restoreAllMocks());

it.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'refuses the address %p',
  (apiUrl) => expect(() => loadConfig(apiUrl)).toThrow(/NIGHTJAR_API_URL must be/),
);

it('passes an HTTPS address to the app without its trailing slash', () => {
  expect(loadConfig('https://api.example.com/').extra?.apiUrl).toBe('https://api.example.com');
});
