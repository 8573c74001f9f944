import { instantTyped } from '../typedTime';

const anchor = { at: Date.parse('2027-01-20T23:40:30-05:00'), time: '23:40' };

test.each([
  ['11:45 pm', '2027-01-20T23:45:00'],
  ['23.45', '2027-01-20T23:45:00'],
  ['1145', '2027-01-20T23:45:00'],
  [' 11 PM ', '2027-01-20T23:00:00'],
  ['12:10 am', '2027-01-21T00:10:00'],
  ['0:10', '2027-01-21T00:10:00'],
  ['12:10', '2027-01-21T00:10:00'],
  ['11:40 pm', '2027-01-20T23:40:30'],
])('"%s" near 11:40 pm is %s', (typed, wallClock) => {
  expect(instantTyped(typed, anchor)).toBe(Date.parse(`${wallClock}-05:00`));
});

test.each(['', 'soon', '24:00', '6:60', '18:05 pm', '6:5'])('"%s" is no time', (typed) => {
  expect(instantTyped(typed, anchor)).toBeNull();
});
