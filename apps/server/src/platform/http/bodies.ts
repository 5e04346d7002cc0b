import { Refusal } from '@hantar/core';
import type { FastifyInstance, preValidationHookHandler } from 'fastify';
import { z } from 'zod';

/** Clients name a content type carelessly, above all when there is no body, so it is ignored. */
export function readBodiesAsJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, text, done) => {
    void parse(request, text || '{}', (error, body) => {
      done(error && new Refusal('invalid', 'The body is not valid JSON.'), body);
    });
  });
}

/** Reads no body as an empty one, and a null as a field left out unless `schema` takes null there. */
export function tidyBody(schema: z.ZodType): preValidationHookHandler {
  const fields: Record<string, z.ZodType> = schema instanceof z.ZodObject ? schema.shape : {};
  const neverNull = Object.keys(fields).filter((name) => !fields[name]?.safeParse(null).success);

  return (request, _, done) => {
    const body = (request.body ??= {});
    for (const name of typeof body === 'object' ? neverNull : []) {
      if (Reflect.get(body, name) === null) Reflect.deleteProperty(body, name);
    }
    done();
  };
}
