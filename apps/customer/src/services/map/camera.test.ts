import { createFollower, fitCamera, toScreen } from './camera.ts';
import { placeLabels } from './labels.ts';

const VIEWPORT = { width: 390, height: 844, top: 70, bottom: 400 };
const ORCHARD = { lat: 1.304, lng: 103.832 };
const WOODLANDS = { lat: 1.437, lng: 103.786 };
const southOfWoodlands = (degrees) => ({ ...WOODLANDS, lat: WOODLANDS.lat - degrees });

test('a fit centres the points in the space that the insets leave', () => {
  const camera = fitCamera([ORCHARD, WOODLANDS], VIEWPORT);
  const above = toScreen(WOODLANDS, camera, VIEWPORT).y - VIEWPORT.top;
  const below = VIEWPORT.height - VIEWPORT.bottom - toScreen(ORCHARD, camera, VIEWPORT).y;
  expect(above).toBeGreaterThan(20);
  expect(above).toBeLessThan(80);
  expect(below).toBeCloseTo(above);
});

test.each([
  ['one point', [ORCHARD], VIEWPORT],
  ['no points', [], VIEWPORT],
  ['a sheet that covers the map', [ORCHARD, WOODLANDS], { ...VIEWPORT, bottom: 844 }],
])('a fit to %s is still a view of Singapore', (_name, points, viewport) => {
  const { centre, zoom } = fitCamera(points, viewport);
  expect(zoom).toBeGreaterThanOrEqual(9);
  expect(zoom).toBeLessThanOrEqual(15);
  expect(centre.lng).toBeCloseTo(103.8, 1);
});

test('a follower rests until the driver strays from view or comes twice as near', () => {
  const follow = createFollower(VIEWPORT);
  const first = follow([southOfWoodlands(0.1), WOODLANDS]);
  expect(follow([southOfWoodlands(0.07), WOODLANDS])).toBe(first);
  const closer = follow([southOfWoodlands(0.04), WOODLANDS]);
  expect(closer.zoom).toBeGreaterThan(first.zoom);
  expect(follow([southOfWoodlands(0.06), WOODLANDS]).zoom).toBeLessThan(closer.zoom);
});

test('names give way to more important ones, to the route and to the edge', () => {
  const viewport = { ...VIEWPORT, top: 0, bottom: 0 };
  const label = (name, kind, east, north) => {
    return { name, kind, angle: 0, lat: ORCHARD.lat + north, lng: ORCHARD.lng + east };
  };
  const labels = [
    label('Orchard Road', 'road', 0.001, 0),
    label('Orchard', 'town', 0, 0),
    label('Orchard', 'neighbourhood', 0, -0.01),
    label('Newton', 'town', 0, 0.01),
    label('Novena', 'town', 0, 0.02),
    label('Kallang', 'town', 0.016, 0),
  ];
  const placed = placeLabels(labels, [labels[3]], { centre: ORCHARD, zoom: 14 }, viewport);
  expect(placed.map(({ name }) => name)).toEqual(['Novena', 'Orchard']);
});
