import { listPresets } from './list-presets';

function listNames(dateTime) {
  return listPresets(new Date(dateTime).getTime()).map(({ name }) => name);
}

test('offers the four nearest times', () => {
  expect(listNames('2027-01-15T09:00')).toEqual([
    'thisAfternoon',
    'thisEvening',
    'tonight',
    'tomorrowMorning',
  ]);
});

test('omits times that have passed or are minutes away', () => {
  expect(listNames('2027-01-15T20:55')).toEqual([
    'tomorrowMorning',
    'tomorrowAfternoon',
    'mondayMorning',
  ]);
});

test('offers Monday morning once on a Sunday', () => {
  expect(listNames('2027-01-17T22:00')).toEqual(['tomorrowMorning', 'tomorrowAfternoon']);
});
