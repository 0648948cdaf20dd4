import createExpoConfig from '../../app.config';
import withRequiredMapsApiKey from '../withRequiredMapsApiKey';

const originalEnvironment = { ...process.env };

function getServerUrl(value, mode) {
  Object.assign(process.env, { EXPO_PUBLIC_SERVER_URL: value, NODE_ENV: mode });
  return createExpoConfig().extra.configuration.serverUrl;
}

afterEach(() => Object.assign(process.env, { EXPO_PUBLIC_SERVER_URL: '' }, originalEnvironment));

test.each([
  ['https://guide.example.org/', 'production', 'https://guide.example.org'],
  [' https://Guide.example.org/park/ ', 'production', 'https://guide.example.org/park'],
  ['http://localhost:3000', 'development', 'http://localhost:3000'],
])('accepts the server URL "%s" in %s', (value, mode, expected) => {
  expect(getServerUrl(value, mode)).toBe(expected);
});

test.each([
  ['', 'development', 'is not set'],
  ['guide.example.org', 'development', 'must be an http or https URL'],
  ['localhost:3000', 'development', 'must be an http or https URL'],
  ['https://guide.example.org/?park=1', 'development', 'must be an http or https URL'],
  ['http://guide.example.org', 'production', 'must use https in a release build'],
])('rejects the server URL "%s" in %s', (value, mode, message) => {
  expect(() => getServerUrl(value, mode)).toThrow(`EXPO_PUBLIC_SERVER_URL ${message}`);
});

test('a missing map key fails only when the Android manifest is generated', async () => {
  const config = withRequiredMapsApiKey({ name: 'app', slug: 'app' }, {});
  await expect(config.mods.android.manifest({ modRequest: {} })).rejects.toThrow(
    'GOOGLE_MAPS_API_KEY is not set',
  );
});
