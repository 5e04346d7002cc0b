import { z } from 'zod';

const MESSAGE = 'Enter an email address, such as name@example.com.';

export const emailField = z
  .string(MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, MESSAGE)
  .regex(z.regexes.email, MESSAGE);
