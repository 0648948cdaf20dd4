import { fireEvent, screen } from '@testing-library/react-native';

import { FIXED_PACK_CONTENT } from '../../../../dev/pack-server';
import { FakeDevice } from '../../../../test/fakes';
import { performAction, pressControl, renderApp } from '../../../../test/renderApp';

async function openBirds() {
  const device = new FakeDevice();
  const services = await device.completeSetup();
  await renderApp(services);
  await pressControl('Birds');
  return { device, services };
}

function typeQuery(text: string) {
  return performAction(() =>
    fireEvent.changeText(screen.getByLabelText(/^Search (birds|plants)$/), text),
  );
}

function listRowNames() {
  return screen
    .queryAllByTestId('species-row')
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

test('filtering never rewrites or limits the text of the search field', async () => {
  await openBirds();
  for (const text of ['うぐいs', ' ｳｸﾞｲｽ　', 'ＨＯＲＯ']) {
    await typeQuery(text);
    expect(screen.getByLabelText('Search birds')).toHaveProp('value', text);
    expect(listRowNames()).toEqual(['Japanese Bush Warbler']);
  }
  expect(screen.getByLabelText('Search birds').props.maxLength).toBeUndefined();
});

test('a row opens Species Detail with the listed species', async () => {
  await openBirds();
  await typeQuery('tit');
  await pressControl(/^Varied Tit, /);
  const [detail] = screen.UNSAFE_root.findAll(({ props }) => props.route?.name === 'SpeciesDetail');
  expect(detail.props.route.params).toEqual({
    speciesId: 'yamagara',
    listedSpeciesIds: ['shijukara', 'yamagara'],
  });
});

test('"In season now" selects the current month', async () => {
  await openBirds();
  await pressControl('In season now');
  expect(listRowNames()).not.toContain('Tsugumi');
  await pressControl('Filters, 1 selected');
  expect(screen.getByLabelText('May')).toBeChecked();
  expect(screen.getByLabelText('Show 4 species')).toBeOnTheScreen();
});

test('"This area" exists during a walk, and its filter stays removable afterwards', async () => {
  const { services } = await openBirds();
  expect(screen.queryByLabelText('This area')).toBeNull();
  await performAction(() => services.walks.startWalk('meadow-walk'));
  await pressControl('This area');
  expect(listRowNames().sort()).toEqual(['Japanese Tit', 'Tsugumi']);

  await performAction(() => services.walks.store.setState({ walk: null }));
  await pressControl('Remove filter: Meadow Walk');
  expect(listRowNames()).toHaveLength(5);
});

test('a filter that a pack update removes no longer applies', async () => {
  const { device, services } = await openBirds();
  await pressControl('Filters');
  await pressControl('Thicket');
  await pressControl('Show 1 species');
  const species = FIXED_PACK_CONTENT.species.map((record) => ({ ...record, habitats: ['森林'] }));
  await device.packServer.publishPack({ version: 2, content: { ...FIXED_PACK_CONTENT, species } });
  await performAction(() => services.contentPack.downloadPack());
  expect(listRowNames()).toHaveLength(5);
});

test('clearing the filters that hide a match keeps the query', async () => {
  await openBirds();
  await pressControl('In season now');
  await typeQuery('tsugumi');
  expect(screen.getByText('The filters hide 1 species.')).toBeOnTheScreen();
  await pressControl('Clear filters');
  expect(listRowNames()).toEqual(['Tsugumi']);
});

test('a match in the other guide opens there each time, whatever its query and filters', async () => {
  await openBirds();
  await typeQuery('すすき');
  for (let visitCount = 0; visitCount < 2; visitCount++) {
    await pressControl('Search in Plants');
    expect(listRowNames()).toEqual(['Japanese Silver Grass']);
    await typeQuery('lily');
    await pressControl('In season now');
    await pressControl('Birds');
  }
});
