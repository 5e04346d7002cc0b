import { readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { APP } from '../../scripts/lib/run.ts';

/** The names of the app's screens and tabs. They are read as text, since Node cannot load the app. */
export function routeNames(): string[] {
  const file = path.join(APP, 'src/app/routes.ts');
  return ts
    .createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest)
    .statements.filter(ts.isTypeAliasDeclaration)
    .filter(({ name }) => name.text.endsWith('Routes'))
    .flatMap(({ type }) => type.members.map(({ name }) => name.text))
    .filter((name) => name !== 'Tabs');
}
