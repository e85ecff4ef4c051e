import manifest from '../../assets/gifs/manifest.json';
import { searchGifs } from './gifs';

test('an empty query returns every GIF of the manifest', () => {
  expect(searchGifs(' ')).toHaveLength(manifest.length);
});

test.each([
  ['COWB', 'howdy'],
  ['good mor', 'good-morning'],
  ["ma'am", 'yes-maam'],
])('query=%s finds %s', (query, expectedCode) => {
  expect(searchGifs(query).map(({ code }) => code)).toContain(expectedCode);
});

test('a query that matches no word finds nothing', () => {
  expect(searchGifs('submarine')).toEqual([]);
});
