import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Spoiler } from './values.ts';

type Schema = z.core.JSONSchema.JSONSchema;

/** One place in an input, and the way to make an input that is valid everywhere else. */
export interface Field {
  path: string;
  spoil(spoiler: Spoiler): unknown;
}

function describe(input: z.ZodType): Schema {
  return z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' });
}

function schemasIn(...found: unknown[]): Schema[] {
  return found.flat().filter((each): each is Schema => typeof each === 'object');
}

function branchesOf({ anyOf, oneOf }: Schema): Schema[] {
  return schemasIn(anyOf, oneOf).filter(({ type }) => type !== 'null');
}

function propertiesOf({ properties = {} }: Schema): [string, Schema][] {
  return Object.entries(properties).flatMap(([key, value]) =>
    schemasIn(value).map((schema): [string, Schema] => [key, schema]),
  );
}

/** Makes inputs from a schema, with real values wherever `known` has some for a field's name. */
export class Sampler {
  readonly #known: (name: string) => unknown[] | undefined;
  readonly #random: () => number;

  constructor(known: (name: string) => unknown[] | undefined, random: () => number) {
    this.#known = known;
    this.#random = random;
  }

  /** The input as a whole comes first, and then everything inside it. */
  fieldsOf(input: z.ZodType): Field[] {
    return this.#fields(describe(input), '');
  }

  sample(input: z.ZodType): unknown {
    return this.#sample(describe(input), '');
  }

  #fields(schema: Schema, name: string): Field[] {
    const whole: Field = { path: '', spoil: (spoiler) => spoiler(this.#sample(schema, name)) };
    const inBranches = branchesOf(schema).flatMap((branch) => this.#fields(branch, name).slice(1));
    const inProperties = propertiesOf(schema).flatMap(([key, property]) =>
      this.#fields(property, key).map((field): Field => ({
        path: `.${key}${field.path}`,
        spoil: (spoiler) => ({ ...this.#object(schema), [key]: field.spoil(spoiler) }),
      })),
    );
    const inItems = schemasIn(schema.items).flatMap((item) =>
      this.#fields(item, name).map((field): Field => ({
        path: `[0]${field.path}`,
        spoil: (spoiler) => [field.spoil(spoiler), ...this.#array(schema, name).slice(1)],
      })),
    );
    return [whole, ...inBranches, ...inProperties, ...inItems];
  }

  #sample(schema: Schema, name: string): unknown {
    if (schema.type === 'object') return this.#object(schema);
    if (schema.type === 'array') return this.#array(schema, name);
    const choices = schema.enum ?? ('const' in schema ? [schema.const] : this.#known(name));
    if (choices) return this.#pick(choices);
    const branch = this.#pick(branchesOf(schema));
    if (branch) return this.#sample(branch, name);
    if (schema.type === 'boolean') return this.#random() < 0.5;
    if (schema.type === 'string') return randomUUID();
    return schema.default ?? Math.max(1, schema.minimum ?? 1);
  }

  #object(schema: Schema): Record<string, unknown> {
    const sent = propertiesOf(schema).filter(
      ([key]) => schema.required?.includes(key) || (this.#known(key) && this.#random() < 0.5),
    );
    return Object.fromEntries(sent.map(([key, property]) => [key, this.#sample(property, key)]));
  }

  #array({ items, minItems = 1 }: Schema, name: string): unknown[] {
    const [item = {}] = schemasIn(items);
    return Array.from({ length: minItems }, () => this.#sample(item, name));
  }

  #pick<T>(choices: readonly T[]): T | undefined {
    return choices[Math.floor(this.#random() * choices.length)];
  }
}
