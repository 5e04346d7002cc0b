import { Refusal } from '@hantar/core';
import type { FastifyBaseLogger } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isOutage } from '../database/outage.ts';

/** Fastify and its plugins mark a caller's mistake with a 4xx status. */
function clientErrorStatus(error: unknown): number | undefined {
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : NaN;
  return status >= 400 && status < 500 ? status : undefined;
}

export function unavailable(): Refusal {
  return new Refusal('unavailable', 'Hantar is briefly unavailable. Please try again in a moment.');
}

/** What to tell the caller about an error. Only a surprise is logged, and its detail stays here. */
export function refusalFor(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) return error;

  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    const field = issue?.instancePath.slice(1).replaceAll('/', '.') || undefined;
    const message = issue?.message ?? 'The request is not valid.';
    // The contract's own messages are sentences that name their field, and zod's are not.
    const isSentence = message.endsWith('.');
    return new Refusal('invalid', isSentence ? message : `${field ?? 'Body'}: ${message}.`, field);
  }

  const status = clientErrorStatus(error);
  if (status === 413) return new Refusal('too_large', 'The request is too large.');
  if (status !== undefined && error instanceof Error) return new Refusal('invalid', error.message);

  if (isOutage(error)) {
    log.warn({ err: error }, 'A request could not reach the database');
    return unavailable();
  }

  log.error({ err: error }, 'A request failed');
  return new Refusal('fault', 'Something went wrong on our side. Please try again.');
}
