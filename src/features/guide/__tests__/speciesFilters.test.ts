import { FIXED_PACK_CONTENT } from '../../../../dev/pack-server';
import { filterSpecies, listFilterOptions } from '../domain/speciesFilters';

const PLANTS = FIXED_PACK_CONTENT.species.filter(({ kind }) => kind === 'plant');
const OPTIONS = listFilterOptions(FIXED_PACK_CONTENT, PLANTS, 'en');

test.each([
  [[], ['kakitsubata', 'katakuri', 'yamayuri', 'susuki']],
  [
    ['Apr', 'Oct'],
    ['katakuri', 'susuki'],
  ],
  [
    ['Waterside', 'Grassland'],
    ['kakitsubata', 'yamayuri', 'susuki'],
  ],
  [['May', 'Aug', 'Grassland', 'Pond Loop'], ['yamayuri']],
  [['Apr', 'Pond Loop'], []],
])('the filters %j select %j', (labels: string[], expectedIds) => {
  const selectedOptions = OPTIONS.filter(({ label }) => labels.includes(label));
  expect(filterSpecies(PLANTS, selectedOptions).map(({ id }) => id)).toEqual(expectedIds);
});

test('only habitats that occur in the guide are offered', () => {
  const labels = OPTIONS.filter(({ group }) => group === 'habitats').map(({ label }) => label);
  expect(labels).toEqual(['Waterside', 'Forest', 'Grassland']);
});
