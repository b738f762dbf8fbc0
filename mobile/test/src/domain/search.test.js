import { filterBySearch } from '../../../src/domain/search';

const NAMES = ['Développé couché', 'Pull-up', 'Bench press', '50% squat'];

describe('filterBySearch', () => {
  it.each([
    ['ignores case and accents', 'DEVELOPPE', ['Développé couché']],
    ['ignores hyphens', 'pullup', ['Pull-up']],
    ['matches words in any order', ' press  bench ', ['Bench press']],
    ['treats % as text', '%', ['50% squat']],
    ['keeps everything for blank text', '', NAMES],
  ])('%s', (_title, searchText, expected) => {
    expect(filterBySearch(NAMES, searchText, name => name)).toEqual(expected);
  });
});
