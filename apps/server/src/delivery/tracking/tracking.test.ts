import { api, pointBetween, SECOND } from '@hantar/core';
import { startTestDemo, STOPS, TestDriver, type TestDemo } from '@hantar/testing';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getOrder } from '../../ordering/orders/store.ts';
import { Positions } from './positions.ts';

let demo: TestDemo;
beforeAll(async () => {
  demo = await startTestDemo({ frozenClock: true });
});
afterAll(() => demo.close());

const onTheWay = (share: number) => pointBetween(STOPS.toaPayoh, STOPS.orchard, share);
const fromNow = (milliseconds: number) =>
  new Date(demo.clock.now().getTime() + milliseconds).toISOString();

async function watchedOrder() {
  const customer = await demo.signUp();
  const { id } = await customer.bookPaid();
  const socket = await customer.connect();
  async function heard() {
    await socket.flush();
    return socket.received('driver:location').map(({ lat, lng }) => ({ lat, lng }));
  }
  const snapshot = () => customer.call(api.tracking.snapshot, { params: { id } });
  return { customer, id, socket, heard, snapshot, driver: new TestDriver(demo) };
}

describe('positions', () => {
  it('reach the owner from assignment to the end, and at no other time', async () => {
    const { id, driver, socket, heard, snapshot } = await watchedOrder();
    expect(await driver.report(id, onTheWay(0))).toBe(false);

    await driver.take(id, STOPS.toaPayoh);
    await driver.report(id, onTheWay(0.5));
    await socket.waitFor('driver:location');
    const { location, approach } = await snapshot();
    expect(location).toMatchObject({ ...onTheWay(0.5), heading: 90, updatedAt: fromNow(0) });
    expect(approach?.metres).toBeGreaterThan(3000);

    await driver.finish(id, 0);
    await driver.deliver(id, 1);
    await socket.waitFor('order:status', ({ order }) => order.status === 'completed');
    expect(await driver.report(id, onTheWay(1))).toBe(false);
    expect(await heard()).toEqual([onTheWay(0.5)]);
    expect(await snapshot()).toEqual({ location: null, approach: null });
  });

  it('never reach another customer, and nor does a status, photo or link', async () => {
    const own = await watchedOrder();
    const other = await watchedOrder();
    await other.driver.take(other.id);
    await own.driver.take(own.id);
    expect(await other.driver.report(own.id, onTheWay(0.1))).toBe(false);
    await own.driver.report(own.id, onTheWay(0.2));

    const input = { params: { id: own.id } };
    for (const endpoint of [api.tracking.snapshot, api.tracking.links]) {
      await expect(other.customer.call(endpoint, input)).rejects.toMatchObject({
        code: 'not_found',
      });
    }
    await own.driver.finish(own.id, 0);
    await own.driver.deliver(own.id, 1);
    const { order } = await own.socket.waitFor('order:status', ({ order }) => !!order.endedAt);
    const photo = (token: string) =>
      fetch(demo.url + order.stops[1].proofPhotoUrl, {
        headers: { authorization: `Bearer ${token}` },
      });
    expect((await photo(own.customer.token)).headers.get('content-type')).toBe('image/jpeg');
    expect((await photo(other.customer.token)).status).toBe(404);
    expect((await photo('')).status).toBe(401);

    expect(await own.heard()).toEqual([onTheWay(0.2)]);
    expect(await other.heard()).toEqual([]);
    expect(JSON.stringify(other.socket.events)).not.toContain(own.id);
  });

  it('ignore an older fix, and are not held up by one from the future', async () => {
    const { id, driver, socket, heard } = await watchedOrder();
    await driver.take(id);
    await driver.report(id, onTheWay(0.2), fromNow(3600 * SECOND));
    await driver.report(id, onTheWay(0.1), fromNow(-SECOND));
    await demo.advance(SECOND);
    await driver.report(id, onTheWay(0.3));
    await socket.waitFor('driver:location', ({ lat }) => lat === onTheWay(0.3).lat);
    expect(await heard()).toEqual([onTheWay(0.2), onTheWay(0.3)]);
  });

  it('are forgotten and ignored once their driver drops out', async () => {
    const { id, driver, socket, heard, snapshot } = await watchedOrder();
    const successor = new TestDriver(demo);
    await driver.take(id);
    await driver.report(id, onTheWay(0.1));
    await driver.dropOut(id);
    await successor.take(id);
    await socket.waitFor('order:status', ({ order }) => order.driverId === successor.driverId);

    expect(await driver.report(id, onTheWay(0.2))).toBe(false);
    expect((await snapshot()).location).toBeNull();
    await successor.report(id, onTheWay(0.9), fromNow(-SECOND));
    await socket.waitFor('driver:location', ({ driverId }) => driverId === successor.driverId);
    expect(await heard()).toEqual([onTheWay(0.1), onTheWay(0.9)]);
  });

  it('flow again after a restart', async () => {
    const { id, driver, snapshot } = await watchedOrder();
    await driver.take(id);
    await demo.restart();
    expect(await driver.report(id, onTheWay(0.4))).toBe(true);
    expect((await snapshot()).location).toMatchObject(onTheWay(0.4));
  });

  it('are learned from the other processes by one that has just started', async () => {
    const { id, driver, socket } = await watchedOrder();
    await driver.take(id);
    await driver.report(id, onTheWay(0.6));
    await socket.waitFor('driver:location');

    const { services } = demo.server;
    const newcomer = new Positions(services);
    const order = await getOrder(services.db, { id });
    await expect.poll(() => newcomer.lastOf(order)).toMatchObject(onTheWay(0.6));
  });

  it('ask the database only who holds an order, and only once', async () => {
    const { id, driver } = await watchedOrder();
    await driver.take(id);
    const { services } = demo.server;
    const { proxy: db, revoke: forbidDatabase } = Proxy.revocable(services.db, {});
    const positions = new Positions({ ...services, db });
    for (const share of [0.1, 0.2, 0.3]) {
      const fix = { ...onTheWay(share), orderId: id, driverId: driver.driverId, heading: 0 };
      expect((await positions.report([fix])).lostJobs).toEqual([]);
      forbidDatabase();
    }
  });
});
