import { z } from 'zod';
import { lineField } from '../fields/text.ts';
import { refusalSchema } from '../refusal.ts';
import { idSchema, instantSchema, pageOf, pageQuery, type Endpoints } from './endpoint.ts';

/** A code as it was typed or pasted, which may be a whole invitation. */
export const referralCodeFields = z.object({ referralCode: lineField('the referral code', 300) });

export const referralStatusSchema = z.object({
  /** Null for a customer who gave no code. */
  invitation: z
    .object({
      /** Null once the inviter has left. */
      inviterName: z.string().nullable(),
      /** `void` is one that turned out to break the terms. */
      status: z.enum(['waiting', 'rewarded', 'void']),
    })
    .nullable(),
  canAddCode: z.boolean(),
  friendsJoined: z.int(),
  pointsWaiting: z.int(),
  pointsEarned: z.int(),
});
export type ReferralStatus = z.infer<typeof referralStatusSchema>;

/** All that an inviter may know of a friend. */
export const friendSchema = z.object({
  /** The referral's id, not the friend's. */
  id: idSchema,
  /** Null once the friend has left. */
  firstName: z.string().nullable(),
  progress: z.enum(['joined', 'booked', 'rewarded', 'void']),
  joinedAt: instantSchema,
  rewardedAt: instantSchema.nullable(),
});
export type Friend = z.infer<typeof friendSchema>;

export const referralsApi = {
  check: {
    method: 'GET',
    path: '/invitations',
    access: 'public',
    summary: 'Whose a referral code is',
    query: referralCodeFields,
    reply: z.object({ code: z.string(), inviterName: z.string() }),
  },
  status: {
    method: 'GET',
    path: '/me/referral',
    access: 'customer',
    summary: 'The customer’s own invitation, and the totals of those they sent',
    reply: referralStatusSchema,
  },
  tryCode: {
    method: 'GET',
    path: '/me/referral/trial',
    access: 'customer',
    summary: 'Why adding a referral code would earn the customer nothing new, if so',
    query: referralCodeFields,
    reply: z.object({ obstacle: refusalSchema.nullable() }),
  },
  addCode: {
    method: 'POST',
    path: '/me/referral',
    access: 'customer',
    summary: 'Add a referral code, until the first order completes',
    body: referralCodeFields,
    reply: referralStatusSchema,
  },
  friends: {
    method: 'GET',
    path: '/me/friends',
    access: 'customer',
    summary: 'The friends who used the customer’s code, newest first',
    query: pageQuery,
    reply: pageOf(friendSchema),
  },
} as const satisfies Endpoints;
