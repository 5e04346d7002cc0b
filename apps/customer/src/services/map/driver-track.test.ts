import { measureLine, metresBetween } from '@hantar/core';
import { createStore } from 'zustand/vanilla';
import { createDriverTrack } from './driver-track.ts';

const at = (east, north) => ({ lat: 1.3 + north / 111_195, lng: 103.8 + east / 111_166 });
const LEG = measureLine([at(0, 0), at(1000, 0), at(1000, 1000)]);

function drive({ glides = true, leg = LEG } = {}) {
  const feed = createStore(() => null);
  const track = createDriverTrack({ glides });
  const stop = track.follow(feed, leg);
  const report = (point, { heading = 90, age = 0 } = {}) =>
    feed.setState({ ...point, heading, updatedAt: new Date(Date.now() - age).toISOString() }, true);
  const pose = () => track.store.getState().pose;
  return { feed, track, stop, report, pose, metresTo: (point) => metresBetween(pose(), point) };
}

const pass = (ms) => jest.advanceTimersByTime(ms);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the first fix is placed at once, and the next is reached by the road, not across a corner', () => {
  const { report, metresTo } = drive();
  report(at(800, 10));
  expect(metresTo(at(800, 0))).toBeLessThan(1);

  pass(1000);
  report(at(1000, 200));
  pass(500);
  expect(metresTo(at(1000, 0))).toBeLessThan(15);
  pass(600);
  expect(metresTo(at(1000, 200))).toBeLessThan(1);
});

test('after a long silence the glide starts at once and takes about a second', () => {
  const { report, pose, metresTo } = drive();
  report(at(0, 0));
  pass(90_000);
  report(at(900, 0));
  pass(50);
  expect(pose().travelledMetres).toBeGreaterThan(0);
  pass(1100);
  expect(metresTo(at(900, 0))).toBeLessThan(1);
});

test('the marker turns the short way through north', () => {
  const { report, pose } = drive();
  report(at(0, 0), { heading: 340 });
  pass(1000);
  report(at(100, 0), { heading: 40 });
  pass(500);
  expect(Math.abs(pose().heading - 10)).toBeLessThan(3);
});

test('neither a late fix, GPS jitter nor a fix in mid-glide moves the marker back', () => {
  const { track, report, metresTo } = drive();
  const eastings = [];
  track.store.subscribe(({ pose }) => eastings.push(pose.lng));

  for (const [east, age] of [[100], [300], [200, 5000], [500], [500], [480]]) {
    report(at(east, 0), { age });
    pass(east === 100 ? 1000 : 600);
  }
  expect(eastings).toEqual(eastings.toSorted((a, b) => a - b));
  expect(metresTo(at(500, 0))).toBeLessThan(1);
});

test('a driver on a detour is shown where they are, and uses up none of the route', () => {
  const { report, pose, metresTo } = drive({ glides: false });
  report(at(100, 0));
  report(at(500, 500));
  expect(metresTo(at(500, 500))).toBeLessThan(1);
  expect(pose().travelledMetres).toBeCloseTo(100, 0);
});

test('a new leg starts untravelled, with the marker where it was', () => {
  const { feed, track, stop, report, pose, metresTo } = drive();
  report(at(1000, 1000));
  stop();
  track.follow(feed, measureLine([at(1000, 1000), at(3000, 1000)]));
  pass(1000);
  expect(pose().travelledMetres).toBeCloseTo(0);
  expect(metresTo(at(1000, 1000))).toBeLessThan(1);
});

test('the marker goes with its driver, and the next driver does not glide in from there', () => {
  const { feed, report, pose, metresTo } = drive({ leg: null });
  report(at(0, 0));
  feed.setState(null, true);
  expect(pose()).toBeNull();
  report(at(5000, 0));
  expect(metresTo(at(5000, 0))).toBeLessThan(1);
});
