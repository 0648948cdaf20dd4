import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildArea, buildSpecies, FIXED_PACK_CONTENT } from '../../../../dev/pack-server';
import { FakeDevice, flushPromises } from '../../../../test/fakes';
import { performAction, pressControl, renderApp } from '../../../../test/renderApp';

const [UGUISU] = FIXED_PACK_CONTENT.species;
const FIELDS = { seenOn: '2027-05-15', area: null, note: '' };

let device: FakeDevice;
let services: Awaited<ReturnType<FakeDevice['completeSetup']>>;

beforeEach(async () => {
  device = new FakeDevice();
  services = await device.completeSetup();
});

afterEach(() => jest.restoreAllMocks());

async function openNewForm() {
  await renderApp(services);
  await pressControl('Birds');
  await pressControl(/^Japanese Bush Warbler, /);
  await pressControl('Mark as seen');
}

async function openMySightings() {
  await renderApp(services);
  await pressControl('Sightings');
}

function typeText(label: string, text: string) {
  return performAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

function waitForFormToClose() {
  return waitFor(() => expect(screen.queryAllByLabelText('Note').length).toBe(0), {
    timeout: 10_000,
  });
}

function rejectNextCall(target, methodName: string) {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.spyOn(target, methodName).mockRejectedValueOnce(new Error('database or disk is full'));
}

describe('the form', () => {
  test('defaults to today and the area of the walk, and a double tap saves once', async () => {
    await services.walks.startWalk('summit-trail');
    await openNewForm();
    expect(screen.getByLabelText('Area, Summit Trail')).toBeOnTheScreen();
    const saveButton = screen.getByLabelText('Save');
    await performAction(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
      await flushPromises();
      fireEvent.press(saveButton);
    });
    expect(await services.sightings.listSightings()).toMatchObject([
      { seenOn: '2027-05-15', area: { id: 'summit-trail' } },
    ]);
    await waitForFormToClose();
    expect(screen.getByText('Your sightings')).toBeOnTheScreen();
  });

  test('counts a note that is too long, and neither truncates nor saves it', async () => {
    await openNewForm();
    await typeText('Note', '𠮷'.repeat(501));
    await pressControl('Save');
    expect(screen.getByText('501 / 500')).toBeOnTheScreen();
    expect(screen.getByText('Note must be 500 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note').props.maxLength).toBeUndefined();
    expect(await services.sightings.listSightings()).toEqual([]);
  });

  test('keeps the text after a failed save', async () => {
    await openNewForm();
    await typeText('Note', 'In the bamboo');
    rejectNextCall(device.database, 'runStatement');
    await pressControl('Save');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    await pressControl('Save');
    expect(await services.sightings.listSightings()).toMatchObject([{ note: 'In the bamboo' }]);
  });

  test('asks before closing only when something is unsaved', async () => {
    await openNewForm();
    await pressControl('Cancel');
    expect(screen.queryByLabelText('Note')).toBeNull();

    await pressControl('Mark as seen');
    await typeText('Note', 'Unsaved');
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');
    await pressControl('Cancel');
    await pressControl('Discard');
    expect(screen.queryByLabelText('Note')).toBeNull();
    expect(await services.sightings.listSightings()).toEqual([]);
  });

  test('returns to an unsaved form to ask, when a screen above it would close it', async () => {
    await openNewForm();
    await typeText('Note', 'Unsaved');
    await performAction(() =>
      services.notifications.setPendingTarget({ screen: 'NotificationDetail', deliveryId: 'd1' }),
    );
    await pressControl('Open Walking Maps');
    await pressControl('Discard');

    expect(screen.queryByLabelText('Note')).toBeNull();
    expect(screen.getByLabelText(/^Pond Loop/)).toBeOnTheScreen();
  });

  test('saves what was entered although the pack is removed meanwhile', async () => {
    await openNewForm();
    await typeText('Note', 'Entered earlier');
    await pressControl('Area, No area');
    await performAction(() => fireEvent.press(screen.getByRole('radio', { name: 'Pond Loop' })));
    await performAction(() => services.contentPack.deletePack());
    await pressControl('Save');
    expect(await services.sightings.listSightings()).toMatchObject([
      { note: 'Entered earlier', area: { nameEn: 'Pond Loop' } },
    ]);
  });
});

describe('My Sightings', () => {
  test('groups by day under the share of each guide that was seen', async () => {
    for (const seenOn of ['2027-05-01', '2027-05-15', '2027-05-01']) {
      await services.sightings.createSighting(UGUISU, { ...FIELDS, seenOn });
    }
    await openMySightings();
    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
      'My Sightings',
      '3 sightings',
      'Sat, 15 May 2027',
      'Sat, 1 May 2027',
    ]);
    expect(screen.getByText('1 of 5')).toBeOnTheScreen();
    expect(screen.getByText('0 of 4')).toBeOnTheScreen();
  });

  test('edits a sighting whose species and area are no longer in the pack', async () => {
    await services.sightings.createSighting(buildSpecies(), { ...FIELDS, area: buildArea() });
    await openMySightings();
    expect(screen.getByText('0 of 5')).toBeOnTheScreen();
    await pressControl(/^Edit sighting: Mejiro/);
    await typeText('Note', 'Edited');
    await pressControl('Save');
    await waitForFormToClose();
    expect(screen.getByText('Edited')).toBeOnTheScreen();
    expect(screen.getByText('森の小道')).toBeOnTheScreen();
  });

  test('three quick deletions with the list and Species Detail mounted raise no error', async () => {
    const ids = await Promise.all(
      [1, 2, 3].map(() => services.sightings.createSighting(UGUISU, FIELDS)),
    );
    await openMySightings();
    await performAction(() =>
      fireEvent.press(screen.getAllByLabelText(/^Japanese Bush Warbler, Sat/)[0]),
    );
    expect(screen.getByText('Your sightings')).toBeOnTheScreen();
    const logError = jest.spyOn(console, 'error');
    await performAction(() => Promise.all(ids.map(services.sightings.deleteSighting)));
    expect(screen.queryByText('Your sightings')).toBeNull();
    await pressControl('Back');
    expect(screen.getByText(/^No sightings yet/)).toBeOnTheScreen();
    expect(logError).not.toHaveBeenCalled();
  });

  test('reports a failed load, export and deletion, and each can be retried', async () => {
    await services.sightings.createSighting(UGUISU, FIELDS);
    await renderApp(services);
    rejectNextCall(device.database, 'queryRows');
    await pressControl('Sightings');
    expect(screen.getByText('Your sightings could not be loaded')).toBeOnTheScreen();
    await pressControl('Retry');

    rejectNextCall(device.fileExporter, 'exportCsvFile');
    await pressControl('Export as CSV');
    expect(screen.getByText('Could not export your sightings')).toBeOnTheScreen();
    await pressControl('Retry');
    expect(device.fileExporter.exportedFiles).toHaveLength(1);

    await pressControl(/^Delete sighting/);
    rejectNextCall(device.database, 'runStatement');
    await pressControl('Delete');
    expect(screen.getByText('Could not delete. Try again.')).toBeOnTheScreen();
    await pressControl('Delete');
    expect(screen.getByText(/^No sightings yet/)).toBeOnTheScreen();
  });
});

test('Species Detail lists five sightings, and more on request', async () => {
  for (let count = 0; count < 7; count++) await services.sightings.createSighting(UGUISU, FIELDS);
  await renderApp(services);
  await pressControl('Birds');
  await pressControl('Japanese Bush Warbler, Horornis diphone, Seen');
  expect(screen.getAllByLabelText(/^Edit sighting/)).toHaveLength(5);
  await pressControl('Show more');
  expect(screen.getAllByLabelText(/^Edit sighting/)).toHaveLength(7);
  expect(screen.queryByLabelText('Show more')).toBeNull();
});
