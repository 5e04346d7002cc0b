import { z } from 'zod';
import { birthdayField } from '../fields/birthday.ts';
import { emailField } from '../fields/email.ts';
import { mobileField } from '../fields/phone.ts';
import { lineField, optionalField, parsedField } from '../fields/text.ts';
import { codeIn, PHONE_CODE, SHORTEST_PASSWORD } from '../sign-in.ts';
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
  .min(SHORTEST_PASSWORD, `Use at least ${SHORTEST_PASSWORD} characters.`)
  .max(256, 'Use at most 256 characters.');

/** What every new customer gives, by email or by phone. */
export const newcomerFields = z.object({
  name: lineField('your name', 80),
  birthday: optionalField(birthdayField),
  referralCode: optionalField(lineField('the referral code', 300)),
});
export type Newcomer = z.output<typeof newcomerFields>;

const phoneProofFields = z.object({
  phone: mobileField,
  code: parsedField(
    (text) => codeIn(text) ?? null,
    `Enter the ${PHONE_CODE.digits} digits that we sent.`,
  ),
});

const resetTokenField = z
  .string('Open the link in the email.')
  .max(300, 'Open the link in the email.');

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
  requestCode: {
    method: 'POST',
    path: '/auth/otp/request',
    access: 'public',
    summary: 'Text a one-time code to a mobile number',
    body: z.object({ phone: mobileField }),
    reply: doneSchema,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/otp/verify',
    access: 'public',
    summary: 'Sign in with a code. With a name, a new number gets an account',
    body: phoneProofFields.extend(newcomerFields.partial().shape),
    reply: sessionSchema,
  },
  changePhone: {
    method: 'PUT',
    path: '/me/phone',
    access: 'customer',
    summary: 'Add or change the phone number, with a code that was sent to the new one',
    body: phoneProofFields,
    reply: userSchema,
  },
  requestReset: {
    method: 'POST',
    path: '/auth/reset/request',
    access: 'public',
    summary: 'Mail a link that resets the password',
    body: z.object({ email: emailField }),
    reply: doneSchema,
  },
  checkReset: {
    method: 'GET',
    path: '/auth/reset',
    access: 'public',
    summary: 'Whose password a link would reset',
    query: z.object({ token: resetTokenField }),
    reply: z.object({ email: z.string(), phoneEnding: z.string().nullable() }),
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    access: 'public',
    summary: 'Set a new password with a link’s token, and end every session',
    body: z.object({
      token: resetTokenField,
      password: newPasswordField,
      keepPhone: z.boolean().default(false),
    }),
    reply: doneSchema,
  },
} as const satisfies Endpoints;
