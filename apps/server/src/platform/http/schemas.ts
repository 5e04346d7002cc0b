import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

const made = new WeakMap<z.ZodType, z.ZodType>();

/** The same schema as generated code, which is several times faster. It is made at its first use. */
export function compiled(schema: z.ZodType): z.ZodType {
  const fast = made.get(schema) ?? z.compile(schema);
  made.set(schema, fast);
  return fast;
}

/** Has each route's schemas check its requests, and keep from its replies all that they do not name. */
export function applySchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>((route) => {
    let validate: ReturnType<typeof validatorCompiler> | undefined;
    return (data) =>
      (validate ??= validatorCompiler({ ...route, schema: compiled(route.schema) }))(data);
  });
  app.setSerializerCompiler<z.ZodType>(
    (route) => (data) => JSON.stringify(compiled(route.schema).parse(data)),
  );
}
