import { screen } from '@testing-library/react-native';

import { FakeDevice } from '../../../../test/fakes';
import { performAction, pressControl, renderApp } from '../../../../test/renderApp';

test('the banner leads from no content, through a failure and Retry, to the counts', async () => {
  const device = new FakeDevice();
  device.networkMonitor.setOnline(false);
  const services = await device.launchApp();
  await services.preferences.updatePreferences({ hasCompletedOnboarding: true });
  await renderApp(services);
  expect(screen.getByText('Content not downloaded')).toBeOnTheScreen();

  await pressControl('Download');
  expect(await screen.findByText('Download failed')).toBeOnTheScreen();

  await performAction(() => device.networkMonitor.setOnline(true));
  await pressControl('Retry');
  expect(
    await screen.findByLabelText('Plants, 4 species', {}, { timeout: 10_000 }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Download failed')).toBeNull();
});

test('the banner offers an update that was published while the app was in the background', async () => {
  const device = new FakeDevice();
  await renderApp(await device.completeSetup());
  expect(screen.queryByText('Update available')).toBeNull();

  await device.packServer.publishPack({ version: 2 });
  await performAction(() => device.appLifecycle.setState('active'));
  expect(screen.getByText('Update available')).toBeOnTheScreen();
});

test.each(['Birds', 'Plants', 'Walking Maps', 'My Sightings', 'Questionnaire'])(
  'the %s tile opens its screen',
  async (title) => {
    await renderApp(await new FakeDevice().completeSetup());
    await pressControl(new RegExp(`^${title}, `));
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  },
);
