import { api } from '@hantar/core';
import { startTestDemo, TestDriver } from '@hantar/testing';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { proofs } from './tables.ts';

const demo = await startTestDemo();
afterAll(demo.close);

const plain = (width: number, height: number, background = 'white') =>
  sharp({ create: { width, height, channels: 3, background } });

/** As a phone that is held upright saves it: on its side, so that the black band is the top. */
const fromPhone = await plain(4000, 3000)
  .composite([{ input: await plain(400, 3000, 'black').png().toBuffer(), gravity: 'west' }])
  .withMetadata({ orientation: 6 })
  .withExifMerge({ IFD0: { Make: 'Pinhole' }, IFD3: { GPSLatitude: '1/1 18/1 0/1' } })
  .jpeg()
  .toBuffer();

async function atTheDoor() {
  const customer = await demo.signUp();
  const { id, stops } = await customer.bookPaid();
  const driver = new TestDriver(demo);
  await driver.take(id);
  await driver.finish(id, 0);
  const { items } = await customer.call(api.tracking.links, { params: { id } });
  return { id, driver, stopId: stops[1].id, url: `${items[0].url}/proof` };
}

async function expectClean(url: string) {
  const reply = await fetch(url);
  const bytes = Buffer.from(await reply.arrayBuffer());
  expect(reply.headers.get('content-type')).toBe('image/jpeg');
  expect(bytes.includes('Pinhole')).toBe(false);
  const { width, height, exif, xmp, icc } = await sharp(bytes).metadata();
  expect({ width, height, exif, xmp, icc }).toEqual({ width: 1200, height: 1600 });
  const greys = await sharp(bytes).greyscale().raw().toBuffer();
  expect([greys[0], greys[width - 1], greys.at(-1)]).toEqual([0, 0, 255]);
}

test('a phone’s photo is stored and served upright, smaller, and without its position or camera', async () => {
  expect(fromPhone.includes('Pinhole')).toBe(true);
  const { id, driver, stopId, url } = await atTheDoor();
  await driver.upload(id, 1, fromPhone.toString('base64'));
  await driver.finish(id, 1);
  await expectClean(url);
  const [stored] = await demo.server.services.db
    .select()
    .from(proofs)
    .where(eq(proofs.stopId, stopId));
  expect(Buffer.from(stored.image).includes('Pinhole')).toBe(false);
});

test('a photo that was stored as it was sent is served clean too, or not at all', async () => {
  const { id, driver, stopId, url } = await atTheDoor();
  const { db } = demo.server.services;
  await db.insert(proofs).values({ stopId, mediaType: 'image/jpeg', image: fromPhone });
  await driver.finish(id, 1);
  await expectClean(url);

  await db
    .update(proofs)
    .set({ image: fromPhone.subarray(0, 900) })
    .where(eq(proofs.stopId, stopId));
  expect((await fetch(url)).status).toBe(404);
});

test('a small file of too many pixels, or one cut short, is refused with its cause', async () => {
  const { id, driver } = await atTheDoor();
  const upload = (bytes: Buffer) => driver.upload(id, 1, bytes.toString('base64'));
  await expect(upload(await plain(8000, 7000).jpeg().toBuffer())).rejects.toThrow(/50 megapixels/);
  await expect(upload(fromPhone.subarray(0, 20_000))).rejects.toThrow(/cut short/);
});
