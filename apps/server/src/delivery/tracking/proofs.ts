import { MAX_PROOF_BYTES, Refusal } from '@hantar/core';
import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import type { StopRow } from '../../ordering/orders/tables.ts';
import type { Db } from '../../platform/database/database.ts';
import { cleanPhoto, type Photo } from './photo.ts';
import { proofs } from './tables.ts';

export type { Photo };

export async function readPhoto(base64: string): Promise<Photo> {
  const image = Buffer.from(base64, 'base64');
  if (image.length > MAX_PROOF_BYTES) {
    throw new Refusal('too_large', 'A photo can be at most 2 MB.', 'image');
  }
  return cleanPhoto(image);
}

export async function saveProof(db: Db, stop: StopRow, photo: Photo): Promise<void> {
  const row = { ...photo, isClean: true };
  await db
    .insert(proofs)
    .values({ stopId: stop.id, ...row })
    .onConflictDoUpdate({ target: proofs.stopId, set: row });
}

/** Where the order's owner fetches a stop's photo, or null if it has none. */
export async function proofPathOf(db: Db, { id, orderId, seq }: StopRow): Promise<string | null> {
  const count = await db.$count(proofs, eq(proofs.stopId, id));
  return count > 0 ? `/orders/${orderId}/stops/${seq}/proof` : null;
}

/** The caller has checked who is asking. A photo shows once its stop is finished. */
export async function sendProof(db: Db, reply: FastifyReply, stop?: StopRow): Promise<void> {
  const [stored] = stop?.proofPhotoUrl
    ? await db.select().from(proofs).where(eq(proofs.stopId, stop.id))
    : [];
  const photo =
    stored && !stored.isClean
      ? await reply.request.inTurn(() => cleanPhoto(stored.image).catch(() => undefined))
      : stored;
  if (!photo) throw new Refusal('not_found', 'There is no such photo.');
  await reply.type(photo.mediaType).send(photo.image);
}
