import { describe, expect, it } from 'vitest';
import { estimateArrivals, isStale, planArrivals } from './arrivals.ts';
import { pointBetween } from './geometry.ts';
import { encodeLine } from './polyline.ts';

const NOW = Date.parse('2027-01-06T02:00:00Z');
const [depot, pickup, first, second] = [103.8, 103.81, 103.83, 103.86].map((lng) => ({
  lat: 1.3,
  lng,
}));
const road = (from, to, seconds) => ({ line: encodeLine([from, to]), metres: 0, seconds });

function route(...statuses) {
  return [
    { ...pickup, leg: road(depot, pickup, 200) },
    { ...first, leg: road(pickup, first, 400) },
    { ...second, leg: road(first, second, 600) },
  ].map((stop, seq) => ({ ...stop, seq, status: statuses[seq] ?? 'pending' }));
}

function secondsTo(stops, point, slot = null) {
  const arrivals = estimateArrivals(stops, { ...point, updatedAt: NOW }, slot);
  return Object.fromEntries(
    [...arrivals].map(([seq, { at }]) => [seq, Math.round((at - NOW) / 1000)]),
  );
}

describe('arrival times', () => {
  it('add what is left of this road to each later handover and road', () => {
    expect(secondsTo(route(), depot)).toEqual({ 0: 200, 1: 780, 2: 1560 });
    expect(secondsTo(route('done'), pointBetween(pickup, first, 0.75))).toEqual({ 1: 100, 2: 880 });
    expect(secondsTo(route('done', 'failed'), first)).toEqual({ 2: 600 });
  });

  it('take the driver’s word for having arrived', () => {
    expect(secondsTo(route('done', 'arrived'), pickup)).toEqual({ 1: 0, 2: 780 });
  });

  it('allow for a driver who has left the road, or has none', () => {
    const detour = { ...pickup, lat: 1.31 };
    expect(secondsTo(route('done'), detour)[1]).toBe(400 + 202);
    expect(secondsTo([{ ...route()[0], leg: null }], detour)).toEqual({ 0: 202 });
  });

  it('wait for a booked slot', () => {
    expect(secondsTo(route(), depot, NOW + 1_000_000)).toEqual({ 0: 1000, 1: 1580, 2: 2360 });
    expect(secondsTo(route(), depot, NOW + 100_000)[0]).toBe(200);
  });

  it('wait for a window to open, and carry the wait to later stops', () => {
    const stops = route('done', 'arrived');
    stops[1].window = { from: new Date(NOW + 3_600_000).toISOString() };
    expect(secondsTo(stops, first)).toEqual({ 1: 3600, 2: 4380 });
  });

  it('are the same in a plan as for a driver who is at the pickup', () => {
    const stops = route('arrived');
    stops[1].window = { to: new Date(NOW + 580_000).toISOString() };
    stops[2].window = { to: new Date(NOW + 1_300_000).toISOString() };
    const planned = planArrivals(NOW, stops, [stops[1].leg, stops[2].leg]);

    const live = estimateArrivals(stops, { ...pickup, updatedAt: NOW }, null);
    expect([...live.values()]).toEqual(planned);
    expect(planned.map(({ lateSeconds }) => lateSeconds)).toEqual([0, 0, 60]);
  });

  it('go stale after 60 seconds', () => {
    expect(isStale({ updatedAt: NOW }, NOW + 60_000)).toBe(false);
    expect(isStale({ updatedAt: NOW }, NOW + 60_001)).toBe(true);
  });
});
