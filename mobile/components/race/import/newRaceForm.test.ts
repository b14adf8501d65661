import { parseRaceDate } from './newRaceForm';

const NOW_MS = new Date(2027, 5, 15, 18).getTime();

describe('parseRaceDate', () => {
  it.each([
    ['2027-10-11', '2027-10-11'],
    ['10/11/2027', '2027-10-11'],
    ['10.11.27', '2027-10-11'],
    [' OCT 11 ', '2027-10-11'],
    ['Monday, October 11th, 2027', '2027-10-11'],
    ['11 Sept. 2028', '2028-09-11'],
    ['6/15', '2027-06-15'],
    ['March 7', '2028-03-07'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseRaceDate(text, NOW_MS)).toBe(expected);
  });

  it.each(['', 'soon', '2/30/2027', '25/12/2027', '10/11/202'])('refuses %j', (text) => {
    expect(parseRaceDate(text, NOW_MS)).toBeUndefined();
  });
});
