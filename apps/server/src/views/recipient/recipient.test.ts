import { api, DAY, formatTime, pointBetween, SECOND, type LatLng } from '@hantar/core';
import { leave, startTestDemo, STOPS, TestDriver, type TestDemo } from '@hantar/testing';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { proofs } from '../../delivery/tracking/tables.ts';

let demo: TestDemo;
beforeAll(async () => {
  demo = await startTestDemo({ frozenClock: true });
});
afterAll(() => demo.close());

const { orchard, toaPayoh, serangoon } = STOPS;
const read = async (url: string) => (await fetch(url)).text();
const statusOf = async (url: string) => (await fetch(url)).status;
const showsDriver = async (url: string) => !/id="driver"[^>]*hidden/.test(await read(url));

async function sharedOrder(stops = [orchard, toaPayoh, serangoon]) {
  const customer = await demo.signUp();
  const { id } = await customer.bookPaid({ stops });
  const links = async () =>
    (await customer.call(api.tracking.links, { params: { id } })).items.map(({ url }) => url);
  const driver = new TestDriver(demo);
  await driver.take(id);

  async function moveTo(point: LatLng) {
    await demo.advance(SECOND);
    await driver.report(id, point);
    await expect
      .poll(async () => (await customer.call(api.tracking.snapshot, { params: { id } })).location)
      .toMatchObject({ lat: point.lat, lng: point.lng });
  }
  return { customer, id, driver, moveTo, links, urls: await links() };
}

describe('a recipient link', () => {
  it('is the same each time, differs for each drop-off, and needs a paid order', async () => {
    const { customer, urls, links } = await sharedOrder();
    expect(await links()).toEqual(urls);
    expect(new Set(urls).size).toBe(2);
    const { id } = await customer.book();
    await expect(customer.call(api.tracking.links, { params: { id } })).rejects.toThrow('paid');
    for (const wrong of ['x'.repeat(43), '%00', id]) {
      expect(await statusOf(`${demo.url}/r/${wrong}`)).toBe(404);
    }
  });

  it('shows its own stop, and no price, contact or other stop', async () => {
    const own = { ...serangoon, unit: '#05-67', note: 'Ring twice' };
    const { id, driver, moveTo, urls } = await sharedOrder([orchard, toaPayoh, own]);
    const pages = [];
    await moveTo(orchard);
    await driver.finish(id, 0);
    pages.push(await read(urls[1]));
    await driver.fail(id, 1, 'Wrong gate');
    await moveTo(pointBetween(toaPayoh, serangoon, 0.5));
    pages.push(await read(urls[1]));
    await driver.deliver(id, 2);
    pages.push(await read(urls[1]));

    expect(pages[0]).toMatch(/on its way[^]*Arriving in \d+ min/);
    expect(pages[1]).toContain('<h1>You are next</h1>');
    expect(pages[2]).toContain('<h1>Delivered</h1>');
    for (const page of pages) {
      expect(page).toMatch(/<dd>Test<\/dd>[^]*<dd>NEX/);
      expect(page).not.toMatch(
        /Contact|8123 ?450|S\$(?!3 each)|SGD|ION Orchard|Toa Payoh|#05-67|Ring twice/,
      );
      expect(page).not.toMatch(/Wrong gate|Test Customer|Test Driver/);
      expect(page).not.toContain(id);
    }
  });

  it('shows the driver only while its stop is next and the last is 300 m behind', async () => {
    const { id, driver, moveTo, urls } = await sharedOrder();
    const shown = () => Promise.all(urls.map(showsDriver));
    const northOf = ({ lat, lng }: LatLng, metres: number) => ({
      lat: lat + metres / 111_195,
      lng,
    });

    await moveTo(northOf(orchard, 2000));
    expect(await shown()).toEqual([false, false]);
    await demo.advance(SECOND);
    await driver.finish(id, 0);
    expect(await shown(), 'a fix from before the pickup').toEqual([false, false]);
    await moveTo(northOf(orchard, 295));
    expect(await shown()).toEqual([false, false]);
    await moveTo(northOf(orchard, 305));
    expect(await shown()).toEqual([true, false]);

    await moveTo(toaPayoh);
    await driver.deliver(id, 1);
    expect(await shown()).toEqual([false, false]);
    await moveTo(northOf(toaPayoh, 305));
    expect(await shown()).toEqual([false, true]);
  });

  it('hides the driver near any other stop, also when a later drop-off failed from afar', async () => {
    const { id, driver, moveTo, urls } = await sharedOrder([
      orchard,
      toaPayoh,
      serangoon,
      STOPS.angMoKio,
    ]);
    await driver.finish(id, 0);
    await driver.deliver(id, 1);
    await driver.fail(id, 2);
    await moveTo(toaPayoh);
    expect(await showsDriver(urls[2])).toBe(false);
    await moveTo(pointBetween(toaPayoh, STOPS.angMoKio, 0.5));
    expect(await showsDriver(urls[2])).toBe(true);
  });

  it('gives the day and the planned time before there is a driver', async () => {
    const customer = await demo.signUp({ name: 'Siti Rahmah' });
    const order = await customer.bookPaid({
      type: 'scheduled',
      scheduledAt: '2027-01-09T11:00:00+08:00',
    });
    const { items, senderName } = await customer.call(api.tracking.links, { params: order });
    const page = await read(items[0].url);
    expect(senderName).toBe('Siti');
    expect(page).toContain(`Saturday 9 Jan, about ${formatTime(order.stops[1].arrivesAt)}`);
    expect(page).not.toContain('Rahmah');
  });

  it('shows its own PIN and no other, until the parcel is handed over', async () => {
    const customer = await demo.signUp();
    const order = await customer.bookPaid({
      stops: [orchard, { ...toaPayoh, needsPin: true }, serangoon],
    });
    const { items } = await customer.call(api.tracking.links, { params: order });
    const pins = () =>
      Promise.all(items.map(async ({ url }) => /<strong>(\d+)/.exec(await read(url))?.[1]));
    expect(await pins()).toEqual([order.stops[1].pin, undefined]);
    await demo.drive(order.id, 'completed');
    expect(await pins()).toEqual([undefined, undefined]);
  });

  it('remembers once whom it was shared with, and only for its own sender and contacts', async () => {
    const { customer, id } = await sharedOrder();
    const { id: stopId, contactPhone } = (await customer.order(id)).stops[2];
    const mark = (who, changes?) =>
      who.call(api.tracking.markShared, {
        params: { id },
        body: { stopId, contactPhone, ...changes },
      });
    await mark(customer);
    expect((await mark(customer)).items.map(({ sharedWith }) => sharedWith)).toEqual([
      [],
      [contactPhone],
    ]);
    await expect(mark(customer, { contactPhone: '9000 0001' })).rejects.toThrow(
      'no such recipient',
    );
    await expect(mark(await demo.signUp())).rejects.toMatchObject({ code: 'not_found' });
  });

  it('still says that a driver is silent after a restart has lost their position', async () => {
    const { moveTo, urls } = await sharedOrder();
    await moveTo(orchard);
    await demo.restart();
    await demo.advance(61 * SECOND);
    expect(await read(urls[0])).toContain('Last updated');
  });

  it('says when the driver was last heard, after 60 seconds', async () => {
    const { moveTo, urls } = await sharedOrder();
    await moveTo(orchard);
    await demo.advance(60 * SECOND);
    expect(await read(urls[0])).not.toContain('Last updated');
    await demo.advance(1);
    expect(await read(urls[0])).toMatch(/Was due .* Last updated/);
  });

  it('shows the photo once its stop is finished, unless the stop was merged', async () => {
    const mergedContacts = [{ contactName: 'Neighbour', contactPhone: '8123 4509' }];
    const { id, driver, urls } = await sharedOrder([
      orchard,
      toaPayoh,
      { ...serangoon, mergedContacts },
    ]);
    const photos = () => Promise.all(urls.map((url) => statusOf(`${url}/proof`)));
    await driver.finish(id, 0);
    await driver.upload(id, 1);
    expect(await photos()).toEqual([404, 404]);
    await driver.finish(id, 1);
    await driver.deliver(id, 2);
    expect(await photos()).toEqual([200, 404]);
    expect(await read(urls[1])).not.toContain('/proof');
  });

  it('keeps an address as text', async () => {
    const line = '<script>alert("&")</script>';
    const { urls } = await sharedOrder([orchard, { ...toaPayoh, line }]);
    expect(await read(urls[0])).toContain('&lt;script&gt;alert(&quot;&amp;&quot;)&lt;/script&gt;');
  });

  it('is erased with its sender’s account, and so is the photo', async () => {
    const [leaving, staying] = [await sharedOrder(), await sharedOrder()];
    for (const { id, driver } of [leaving, staying]) {
      await driver.finish(id, 0);
      await driver.deliver(id, 1);
      await driver.deliver(id, 2);
    }
    const { db } = demo.server.services;
    const before = await db.$count(proofs);
    await leave(leaving.customer);

    expect(await db.$count(proofs)).toBe(before - 2);
    expect(await statusOf(leaving.urls[0])).toBe(404);
    expect(await statusOf(`${staying.urls[0]}/proof`)).toBe(200);
  });

  it('expires 7 days after the order ends', async () => {
    const { id, driver, urls } = await sharedOrder([orchard, toaPayoh]);
    const statuses = () =>
      Promise.all(['', '/proof', '/map/14'].map((part) => statusOf(urls[0] + part)));
    await driver.finish(id, 0);
    await driver.deliver(id, 1);
    await demo.advance(7 * DAY - 1);
    expect(await statuses()).toEqual([200, 200, 200]);
    await demo.advance(1);
    expect(await statuses()).toEqual([404, 404, 404]);
  });
});
