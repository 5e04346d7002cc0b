import { z } from 'zod';
import { birthdayField } from '../fields/birthday.ts';
import { emailField } from '../fields/email.ts';
import { lineField, optionalField } from '../fields/text.ts';
import { doneSchema, idSchema, instantSchema, type Endpoints } from './endpoint.ts';

export const tierSchema = z.enum(['Bronze', 'Silver', 'Gold']);
export type Tier = z.infer<typeof tierSchema>;

export const userSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  birthday: z.iso.date().nullable(),
  tier: tierSchema,
  pointsBalance: z.int(),
  lifetimePoints: z.int(),
  referralCode: z.string(),
  referredBy: idSchema.nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const newPasswordField = z
  .string('Choose a password.')
  .min(8, 'Use at least 8 characters.')
  .max(256, 'Use at most 256 characters.');

/** What every new customer gives, by email or by phone. */
export const newcomerFields = z.object({
  name: lineField('your name', 80),
  birthday: optionalField(birthdayField),
  referralCode: optionalField(lineField('the referral code', 300)),
});
export type Newcomer = z.output<typeof newcomerFields>;

export const authApi = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    summary: 'Create an account with an email address',
    body: newcomerFields.extend({ email: emailField, password: newPasswordField }),
    reply: sessionSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    summary: 'Sign in with an email address and password',
    body: z.object({
      email: emailField,
      password: z.string('Enter your password.').min(1, 'Enter your password.').max(256),
    }),
    reply: sessionSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    access: 'customer',
    summary: 'Revoke this token',
    reply: doneSchema,
  },
} as const satisfies Endpoints;
