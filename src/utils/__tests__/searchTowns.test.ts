import { searchTowns } from '../searchTowns';

const searchNames = (query) => searchTowns(query).map((town) => town.name);

test('a larger town ranks first', () => {
  expect(searchNames('new')[0]).toBe('Newcastle');
});

test('a prefix match ranks before other matches', () => {
  const names = searchNames('gosford');

  expect(names[0]).toBe('Gosford');
  expect(names).toContain('East Gosford');
});

test('case, accents, apostrophes and spaces are ignored', () => {
  expect(searchNames('  ÓCONNOR ')[0]).toMatch(/^O.Connor$/);
});

test('a state narrows the matches', () => {
  expect(searchTowns('Richmond, NSW')[0]).toMatchObject({ name: 'Richmond', state: 'NSW' });
});

test.each(['', 'qld'])('the query %j matches no town', (query) => {
  expect(searchTowns(query)).toEqual([]);
});
