import { correctedForTemperature, primingGrams, sgOfBrix } from '@/domain/brewing-maths';
import { inUnit, toStored } from '@/domain/units';

const sg = (value) => toStored(value, 'SG');

test.each([
  [0.998, '-0.5'],
  [1, '0.0'],
  [1.04, '10.0'],
  [1.05, '12.4'],
  [1.1, '23.8'],
])('SG %f is %s °P', (gravity, plato) => expect(inUnit(gravity, 'P')).toBe(plato));

test('12.0 °P is 1.048, and every SG survives a trip through Plato', () => {
  expect(toStored('12.0', 'P')).toBe(1.048);
  for (let points = 990; points <= 1200; points++) {
    expect(toStored(inUnit(points / 1000, 'P'), 'P')).toBe(points / 1000);
  }
});

test.each([
  [1.05, 30, '20C', 1.053],
  [1.04, 50, '20C', 1.051],
  [1.05, 20, '20C', 1.05],
  [1.05, 20, '60F', 1.051],
])('%f at %i °C on a %s hydrometer is %f', (raw, tempC, calibration, corrected) =>
  expect(sg(correctedForTemperature(raw, tempC, calibration))).toBe(corrected),
);

test('wort at 12.0 Bx is 1.046', () => expect(sg(sgOfBrix(12, 1.04))).toBe(1.046));

test.each([
  [12, 10, 1.033],
  [12, 6.5, 1.012],
  [20, 10, 1.015],
])('from %f Bx, %f is %f', (first, now, gravity) =>
  expect(sg(sgOfBrix(now, 1.04, sg(sgOfBrix(first, 1.04))))).toBe(gravity),
);

test('19 L at 20 °C to 2.4 volumes takes 112 g of table sugar or 129 g of corn sugar', () => {
  const beer = { litres: 19, warmestC: 20, targetVolumes: 2.4 };
  expect(Math.round(primingGrams({ ...beer, sugar: 'table' }))).toBe(112);
  expect(Math.round(primingGrams({ ...beer, sugar: 'corn' }))).toBe(129);
  expect(primingGrams({ ...beer, warmestC: 0, targetVolumes: 1.5, sugar: 'table' })).toBe(0);
});

test.each([
  [1000, 'usGal', 3785.412],
  [1000, 'impGal', 4546.09],
  [1000, 'oz', 28349.523],
  [67, 'F', 19.44],
])('%f %s is stored as %f', (value, unit, stored) => expect(toStored(value, unit)).toBe(stored));
