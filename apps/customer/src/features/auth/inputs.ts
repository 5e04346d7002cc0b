import { SHORTEST_PASSWORD } from '@hantar/core';

export const EMAIL_INPUT = {
  label: 'Email',
  keyboardType: 'email-address',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const MOBILE_INPUT = {
  label: 'Mobile number',
  prefix: '+65',
  hint: 'We text it a code, so you need no password.',
  keyboardType: 'phone-pad',
  autoComplete: 'tel-national',
} as const;

export const PASSWORD_INPUT = {
  label: 'Password',
  secure: true,
  autoComplete: 'current-password',
} as const;

export const NEW_PASSWORD_INPUT = {
  hint: `At least ${SHORTEST_PASSWORD} characters. A few words work well.`,
  secure: true,
  autoComplete: 'new-password',
} as const;
