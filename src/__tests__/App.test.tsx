import { screen } from '@testing-library/react-native';

import { FakeDevice } from '../../test/fakes';
import { pressControl, renderApp } from '../../test/renderApp';

afterEach(() => jest.restoreAllMocks());

test('a failed launch offers Retry, which opens the stored data', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const device = new FakeDevice();
  await device.completeSetup();
  const services = await device.startProcess();
  jest.spyOn(device.database, 'executeScript').mockRejectedValueOnce(new Error('SQLITE_BUSY'));

  await renderApp(services);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/SQLITE_BUSY/)).toBeNull();

  await pressControl('Retry');
  expect(screen.getByLabelText('Birds, 5 species')).toBeOnTheScreen();
});

test('a render error offers Retry, which shows the app again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = await new FakeDevice().completeSetup();
  const listSpecies = jest
    .spyOn(services.contentPack.store.getState().catalog!, 'listSpecies')
    .mockImplementation(() => {
      throw new Error('injected failure');
    });

  await renderApp(services);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  listSpecies.mockRestore();
  await pressControl('Retry');
  expect(screen.getByText('Walking Maps')).toBeOnTheScreen();
});
