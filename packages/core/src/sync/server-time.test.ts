import { correctedTime } from './server-time.ts';

const at = Date.parse;
const threeYearsAhead = { deviceTime: at('2030-01-11T10:00Z'), serverTime: at('2027-01-11T10:00Z') };

test('a wrong clock is corrected by the last reading', () => {
  expect(correctedTime(at('2030-01-12T11:00Z'), threeYearsAhead)).toBe(at('2027-01-12T11:00Z'));
});

test('a clock that was put right while offline is not corrected a second time', () => {
  expect(correctedTime(at('2027-01-12T11:00Z'), threeYearsAhead)).toBe(at('2027-01-12T11:00Z'));
});

test('a clock reset by a flat battery does not go back before the last sync', () => {
  expect(correctedTime(0, threeYearsAhead)).toBe(threeYearsAhead.serverTime);
});
