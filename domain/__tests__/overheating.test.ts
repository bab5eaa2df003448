import {overheatedReading} from '../overheating';
import {reading} from './builders';

it.each([74.99, 75])('finds %d °C not above a threshold of 75', tempC => {
  expect(overheatedReading([reading({tempC})], 75)).toBeUndefined();
});

it('finds a reading just above the site’s threshold', () => {
  const hot = reading({tempC: 70.01});
  expect(overheatedReading([hot], 70)).toBe(hot);
});

it('finds one hot position among cool ones', () => {
  const set = [reading({tempC: 40}), reading({position: 'top', tempC: 78})];
  expect(overheatedReading(set, 75)?.position).toBe('top');
});

it('names the hottest of several hot positions', () => {
  const set = [
    reading({position: 'bottom', tempC: 76}),
    reading({position: 'middle', tempC: 81}),
    reading({position: 'top', tempC: 78}),
  ];
  expect(overheatedReading(set, 75)?.position).toBe('middle');
});
