import { screen } from '@testing-library/react-native';

import { FakeDevice } from '../../../../test/fakes';
import { pressControl, renderApp } from '../../../../test/renderApp';

afterEach(() => jest.restoreAllMocks());

test.each(['granted', 'denied'])(
  'Allow asks for each permission in turn, and leads to Home when they are %s',
  async (dialogAnswer) => {
    const device = new FakeDevice();
    device.permissionProvider.dialogAnswer = dialogAnswer;
    await renderApp(await device.launchApp());
    await pressControl('Get started');
    expect(device.permissionProvider.requestedNames).toEqual([]);

    for (const name of ['location', 'bluetooth', 'notifications']) {
      expect(screen.getByText(new RegExp(`^${name} `, 'i'))).toBeOnTheScreen();
      await pressControl('Allow');
      expect(device.permissionProvider.requestedNames.at(-1)).toBe(name);
    }

    expect(screen.getByText('Walking Maps')).toBeOnTheScreen();
  },
);

test('Skip asks for nothing, and the next launch opens Home in the chosen language', async () => {
  const device = new FakeDevice();
  await renderApp(await device.launchApp());
  for (const label of ['日本語', 'はじめる', 'スキップ', 'スキップ', 'スキップ']) {
    await pressControl(label);
  }

  screen.unmount();
  await renderApp(await device.launchApp());

  expect(screen.getByText('散策マップ')).toBeOnTheScreen();
  expect(device.permissionProvider.requestedNames).toEqual([]);
});

test('a failed save is shown on the last step, which can be repeated', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const device = new FakeDevice();
  await renderApp(await device.launchApp());
  for (const label of ['Get started', 'Skip', 'Skip']) await pressControl(label);
  jest.spyOn(device.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressControl('Skip');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();

  await pressControl('Skip');
  expect(screen.getByText('Walking Maps')).toBeOnTheScreen();
});
