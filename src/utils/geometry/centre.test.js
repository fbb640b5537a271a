import { getBoundariesCentre } from './centre';

function buildRectangle(west, south, east, north) {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

test('has no centre without boundaries', () => {
  expect(getBoundariesCentre([])).toBeNull();
});

test('lies midway between the outer edges of all boundaries', () => {
  const boundaries = [buildRectangle(0, 0, 1, 1), buildRectangle(3, 5, 4, 6)];
  expect(getBoundariesCentre(boundaries)).toEqual({ lat: 3, lng: 2 });
});

test('stays at the antimeridian for a boundary that crosses it', () => {
  expect(getBoundariesCentre([buildRectangle(179, 0, -177, 2)])).toEqual({ lat: 1, lng: -179 });
});
