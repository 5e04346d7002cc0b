import { z } from 'zod';
import { birthdayField } from '../fields/birthday.ts';
import { emailField } from '../fields/email.ts';
import { mobileField, phoneField } from '../fields/phone.ts';
import { lineField, optionalField, parsedField } from '../fields/text.ts';
import { codeIn, PHONE_CODE, SHORTEST_PASSWORD } from '../sign-in.ts';
import { doneSchema, idSchema, instantSchema, type Endpoints } from './endpoint.ts';

export const tierSchema = z.enum(['Bronze', 'Silver', 'Gold']);
export type Tier = z.infer<typeof tierSchema>;

export const userSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string().nullable(),
  isEmailProved: z.boolean().default(false),
  /** Replaces a proved `email` once it is proved too. */
  pendingEmail: z.string().nullable().default(null),
  hasPassword: z.boolean().default(true),
  wantsRewardMail: z.boolean().default(true),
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

export function addressToProve(
  user: Pick<User, 'email' | 'isEmailProved' | 'pendingEmail'>,
): string | null {
  return user.isEmailProved ? user.pendingEmail : user.email;
}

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

const passwordField = z.string('Enter your password.').min(1, 'Enter your password.').max(256);

const linkFields = z.object({
  token: z.string('Open the link in the email.').max(300, 'Open the link in the email.'),
});

/** What only an account's user has. A reset through a mailbox that was never proved needs one. */
export const answerFields = z.object({
  code: phoneProofFields.shape.code,
  contactPhone: phoneField,
  cardEnding: parsedField(
    (text) => /^\d{4}$/.exec(text.normalize('NFKC').replace(/\D/g, ''))?.[0] ?? null,
    'Enter the last four digits of the card.',
  ),
});
export type Answer = Partial<z.output<typeof answerFields>>;
export type Question = keyof Answer;

const endingSchema = z.enum(['deleted', 'password_reset', 'expired']);
/** Why the server ended a session. */
export type Ending = z.infer<typeof endingSchema>;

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
      password: passwordField,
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
  ending: {
    method: 'POST',
    path: '/auth/ending',
    access: 'public',
    summary: 'Why a session ended, so that a device can say so and erase a deleted account',
    body: z.object({ userId: idSchema, token: z.string().max(200).optional() }),
    reply: z.object({ ending: endingSchema }),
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
    /** A number that has an account signs in to it, and the newcomer's details are not applied. */
    reply: sessionSchema.extend({ isNewAccount: z.boolean() }),
  },
  changePhone: {
    method: 'PUT',
    path: '/me/phone',
    access: 'customer',
    summary: 'Add or change the phone number, with a code that was sent to the new one',
    body: phoneProofFields,
    reply: userSchema,
  },
  changeEmail: {
    method: 'PUT',
    path: '/me/email',
    access: 'customer',
    summary: 'Correct, change or add the email address. An account with no password gets this one',
    body: z.object({ email: emailField, password: passwordField }),
    reply: userSchema,
  },
  requestProof: {
    method: 'POST',
    path: '/me/email/proof/request',
    access: 'customer',
    summary: 'Mail another link that proves the mailbox',
    reply: doneSchema,
  },
  checkProof: {
    method: 'GET',
    path: '/auth/email',
    access: 'public',
    summary: 'Which mailbox a link would prove',
    query: linkFields,
    reply: z.object({ email: z.string(), status: z.enum(['unproved', 'pending', 'proved']) }),
  },
  proveEmail: {
    method: 'POST',
    path: '/me/email/proof',
    access: 'customer',
    summary: 'Prove the mailbox with a link’s token, from a session of the same account',
    body: linkFields,
    reply: userSchema,
  },
  releaseEmail: {
    method: 'POST',
    path: '/auth/email/release',
    access: 'public',
    summary: 'Take a never-proved address off its account, with a proof or reset link’s token',
    body: linkFields,
    reply: doneSchema,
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
    query: linkFields,
    reply: z.object({
      email: z.string(),
      phoneEnding: z.string().nullable(),
      /** Null if the link is enough. Otherwise one must be answered, and there may be none. */
      questions: z.array(answerFields.keyof()).nullable(),
    }),
  },
  requestResetCode: {
    method: 'POST',
    path: '/auth/reset/code',
    access: 'public',
    summary: 'Text a one-time code to the phone of the account that a link would reset',
    body: linkFields,
    reply: doneSchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    access: 'public',
    summary: 'Set a new password with a link’s token, and end every session',
    body: linkFields.extend({
      ...answerFields.partial().shape,
      password: newPasswordField,
      keepPhone: z.boolean().default(true),
    }),
    reply: doneSchema,
  },
} as const satisfies Endpoints;
