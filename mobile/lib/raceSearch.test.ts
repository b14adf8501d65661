import { createRaceSearch } from './raceSearch';

const buildRace = (
  name: string,
  city: string,
  state: string,
  distanceM = 42_195,
  aliases: string[] = [],
) => ({ name, city, state, distanceM, aliases });

const races = [
  buildRace('Houston Marathon', 'Houston', 'TX'),
  buildRace('Louisiana Marathon', 'Baton Rouge', 'LA'),
  buildRace('Los Angeles Marathon', 'Los Angeles', 'CA', 42_195, ['LA Marathon']),
  buildRace('B.A.A. Half Marathon', 'Boston', 'MA', 21_097.5),
  buildRace('Boston Marathon', 'Boston', 'MA'),
  buildRace('Bolder Boulder', 'Boulder', 'CO', 10_000),
  buildRace("Grandma's Marathon", 'Duluth', 'MN'),
  buildRace('St. George Marathon', 'St. George', 'UT'),
  buildRace('Chicago Marathon', 'Chicago', 'IL'),
  buildRace('Maine Marathon', 'Portland', 'ME'),
  buildRace('Marine Corps Marathon', 'Arlington', 'VA'),
  buildRace('San José Half Marathon', 'San José', 'CA', 21_097.5),
  buildRace('New York City Marathon', 'New York', 'NY'),
  buildRace('California International Marathon', 'Sacramento', 'CA'),
];

const searchRaces = createRaceSearch(races);
const searchNames = (query: string) => searchRaces(query).map(({ name }) => name);

it.each([
  ['nyc', 'New York City Marathon'],
  ['CIM', 'California International Marathon'],
  ['bostn', 'Boston Marathon'],
  ['bsoton marathon', 'Boston Marathon'],
  ['chciago', 'Chicago Marathon'],
  ['shicago maraton', 'Chicago Marathon'],
  ['la marathon', 'Los Angeles Marathon'],
  ['newyork', 'New York City Marathon'],
  ['grandmas', "Grandma's Marathon"],
  ['Grandma’s', "Grandma's Marathon"],
  ['saint george', 'St. George Marathon'],
  ['san jose', 'San José Half Marathon'],
  ['boston 13.1', 'B.A.A. Half Marathon'],
  ['boston 1/2 marathon', 'B.A.A. Half Marathon'],
  ['boulder 10 km', 'Bolder Boulder'],
  ['grand mas', "Grandma's Marathon"],
  ['maine corps', 'Marine Corps Marathon'],
  ['baa', 'B.A.A. Half Marathon'],
  ['Duluth, MN', "Grandma's Marathon"],
  ['colorado 10k', 'Bolder Boulder'],
  ['  the Chicago Marathon 2027 ', 'Chicago Marathon'],
])('ranks first for "%s": %s', (query, expected) => {
  expect(searchNames(query)[0]).toBe(expected);
});

it('does not correct a term that starts a word', () => {
  expect(searchNames('boston')).toEqual(['Boston Marathon', 'B.A.A. Half Marathon']);
});

it('requires every term, in any order', () => {
  expect(searchNames('half boston')).toEqual(['B.A.A. Half Marathon']);
});

it('returns every race in order for a blank query', () => {
  expect(searchRaces('  ')).toEqual(races);
});

it.each(['zzzzqx', '[*', '🏃'])('returns nothing for "%s"', (query) => {
  expect(searchRaces(query)).toEqual([]);
});
