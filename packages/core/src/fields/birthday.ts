import { z } from 'zod';

/** A plain date, never an instant. */
export const birthdayField = z.iso.date('Enter a date that exists, such as 2000-02-29.');
