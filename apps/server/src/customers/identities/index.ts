import { HOUR } from '@hantar/core';
import { lte } from 'drizzle-orm';
import type { Subject, Timer } from '../../platform/services.ts';
import { disownMailbox, recordHashes, retireHashes } from './hashes.ts';
import { identityHashes } from './tables.ts';

const forgetHashes: Timer = {
  kind: 'forget_identity_hashes',
  every: HOUR,
  async run({ db, clock }) {
    await db.delete(identityHashes).where(lte(identityHashes.keptUntil, clock.now()));
  },
};

/** Recognises one person behind several accounts, for the bonuses that each person gets once. */
export const identitiesSubject: Subject = {
  timers: [forgetHashes],
  reactions: {
    'account.created': (work, { user }) => recordHashes(work, user),
    async 'account.changed'(work, { user, before }) {
      if (user.email !== before.email && !before.isEmailProved) await disownMailbox(work, before);
      await retireHashes(work, user.id);
      await recordHashes(work, user);
    },
    'account.deleting': (work, { user }) => retireHashes(work, user.id),
  },
};
