import { HOUR } from '@hantar/core';
import { z } from 'zod';
import { readStored, removeStored, writeStored } from '../device/storage.ts';

const KEY = 'device/after-sign-in';
/** Long enough to reset a password on the way, and short of surprising whoever comes later. */
const KEPT_FOR = HOUR;

const errandSchema = z.object({ name: z.string(), input: z.unknown() });
type Errand = z.infer<typeof errandSchema>;

const destinationSchema = z.object({
  path: z.string(),
  errand: errandSchema.optional(),
  until: z.number(),
});

const errands = new Map<string, (input: unknown) => void>();

/**
 * Names work that can wait for a sign-in, through a restart if need be. Call it as the module
 * loads. It returns the function that packs the work's input for `continueAfterSignIn`.
 */
export function defineErrand<Input>(
  name: string,
  schema: z.ZodType<Input>,
  run: (input: Input) => void,
): (input: Input) => Errand {
  errands.set(name, (stored) => {
    const input = schema.safeParse(stored);
    if (input.success) run(input.data);
  });
  return (input) => ({ name, input });
}

/** Opens `path` once the visitor has signed in or signed up, with `errand` done just before. */
export function continueAfterSignIn(path: string, errand?: Errand): void {
  writeStored(KEY, { path, errand, until: Date.now() + KEPT_FOR });
}

export function dropDestinationUnder(prefix: string): void {
  if (readStored(KEY, destinationSchema)?.path.startsWith(prefix))
    removeStored((key) => key === KEY);
}

/** Does the waiting errand and gives the path to open. Call it once the user's stores are in place. */
export function takeDestination(): string | undefined {
  const destination = readStored(KEY, destinationSchema);
  removeStored((key) => key === KEY);
  if (!destination || destination.until < Date.now()) return undefined;
  const { path, errand } = destination;
  if (errand) errands.get(errand.name)?.(errand.input);
  return path;
}
