import { addDays, toDateString } from '../../src/utils/dates';

const DAYS = [
  { condition: 'partly_cloudy', maxC: 31.2, minC: 22.4, rainMm: 0 },
  { condition: 'rain', maxC: 28.3, minC: 21.8, rainMm: 14.1 },
  { condition: 'thunderstorm', maxC: 27, minC: 21.1, rainMm: 22.4 },
];

/** A weather service with the same three days everywhere, starting today. */
export function createFakeWeather({ clock }) {
  return {
    async fetchForecast() {
      const today = toDateString(clock.now());
      return DAYS.map((day, index) => ({ date: addDays(today, index), ...day }));
    },
  };
}
