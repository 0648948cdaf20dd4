import { screen } from '@testing-library/react-native';

import { renderSpeciesDetail } from './renderSpeciesDetail';
import { performAction, pressControl } from '../../../../test/renderApp';

function expectTexts(...texts) {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
}

test('a bird shows its names, facts, season and clips', async () => {
  await renderSpeciesDetail({ speciesId: 'uguisu' });
  expectTexts('ウグイス', 'うぐいす', 'Uguisu', 'Horornis diphone', 'Cettiidae', 'Length', '15 cm');
  expectTexts('When to see', 'March to August', 'In season now', 'Habitat', /olive-brown/);
  expect(screen.getByLabelText('This month: May')).toBeOnTheScreen();
  expect(screen.getByLabelText('Play Contact call, 0:06, Park Office')).toBeOnTheScreen();
  expect(screen.queryByText('Next')).toBeNull();
});

test('a plant has its own labels and no player', async () => {
  await renderSpeciesDetail({ speciesId: 'yamayuri' });
  expectTexts('Height', '1.2 m', 'Best months', 'Out of season');
  expect(screen.queryByText(/Calls|No recording/)).toBeNull();
});

test('a bird without photo, call or size says so, and omits the size', async () => {
  await renderSpeciesDetail({ speciesId: 'tsugumi' });
  expectTexts('No photo yet', 'No recording of this bird yet');
  expect(screen.queryByText('Length')).toBeNull();
});

test('the credit follows the photo into the viewer, which no other screen shows', async () => {
  const { navigation } = await renderSpeciesDetail({ speciesId: 'uguisu' });
  expectTexts('Visitor Center · March');
  await pressControl('Next photo');
  await pressControl('Enlarge photo 2 of 2');
  expect(screen.getAllByText('Visitor Center · April')).toHaveLength(2);
  await performAction(() => navigation.navigate('SightingForm'));
  expect(screen.queryByLabelText('Close', { includeHiddenElements: true })).toBeNull();
});

test('Previous and Next follow the list, skip removed species and add no history', async () => {
  const { navigation } = await renderSpeciesDetail({
    speciesId: 'oruri',
    listedSpeciesIds: ['oruri', 'removed', 'uguisu'],
  });
  expect(screen.getByLabelText('Previous')).toBeDisabled();
  await pressControl('Next: Japanese Bush Warbler');
  expect(screen.getByLabelText('Next')).toBeDisabled();
  await pressControl('Previous: Blue-and-white Flycatcher');
  expectTexts('Cyanoptila cyanomelana');
  await pressControl('Back');
  expect(navigation.getCurrentRoute().name).toBe('Tabs');
});

test.each([
  ['Mark as seen', { name: 'SightingForm', params: { speciesId: 'oruri' } }],
  [
    /^Open the map/,
    { params: { params: { screen: 'AreaMap', params: { areaId: 'summit-trail' } } } },
  ],
])('%s opens its screen', async (label, expectedRoute) => {
  const { navigation } = await renderSpeciesDetail({ speciesId: 'oruri' });
  await pressControl(label);
  expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
});

test('explains a species that is not in the pack, and a deleted pack', async () => {
  const { services } = await renderSpeciesDetail({ speciesId: 'removed' });
  expectTexts('This species is no longer in the guide');
  await performAction(() => services.contentPack.deletePack());
  expectTexts('Download content to use the guides');
});
