import { MAX_PROOF_BYTES, Refusal } from '@hantar/core';
import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import type { StopRow } from '../../ordering/orders/tables.ts';
import type { Db } from '../../platform/database/database.ts';
import { proofs } from './tables.ts';

export type Photo = Omit<typeof proofs.$inferSelect, 'stopId'>;

const MEDIA_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** The type comes from the bytes, so nothing that a browser would run can pass for a photo. */
export async function readPhoto(base64: string): Promise<Photo> {
  const image = Buffer.from(base64, 'base64');
  if (image.length > MAX_PROOF_BYTES) {
    throw new Refusal('too_large', 'A photo can be at most 2 MB.', 'image');
  }
  const type = await fileTypeFromBuffer(image);
  if (!type || !MEDIA_TYPES.includes(type.mime)) {
    throw new Refusal('invalid', 'A photo must be a JPEG, PNG or WebP.', 'image');
  }
  return { mediaType: type.mime, image };
}

export async function saveProof(db: Db, stop: StopRow, photo: Photo): Promise<void> {
  await db
    .insert(proofs)
    .values({ stopId: stop.id, ...photo })
    .onConflictDoUpdate({ target: proofs.stopId, set: photo });
}

/** Where the order's owner fetches a stop's photo, or null if it has none. */
export async function proofPathOf(db: Db, { id, orderId, seq }: StopRow): Promise<string | null> {
  const count = await db.$count(proofs, eq(proofs.stopId, id));
  return count > 0 ? `/orders/${orderId}/stops/${seq}/proof` : null;
}

/** The caller has checked who is asking. A photo shows once its stop is finished. */
export async function sendProof(db: Db, reply: FastifyReply, stop?: StopRow): Promise<void> {
  const [photo] = stop?.proofPhotoUrl
    ? await db.select().from(proofs).where(eq(proofs.stopId, stop.id))
    : [];
  if (!photo) throw new Refusal('not_found', 'There is no such photo.');
  await reply.type(photo.mediaType).send(photo.image);
}
