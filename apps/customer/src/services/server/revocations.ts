import { requestRevocation } from './api.ts';
import { warnOfStorageFailure } from '../device/storage.ts';
import { deleteToken, readToken, keepToken } from '../device/token';

/** This many fit in the 2 KB that some keychains allow. */
const KEPT_TOKENS = 20;

let lastTurn = Promise.resolve();

/** The list is read, changed and written back, so its changes take turns. */
function editPending(edit: (tokens: string[]) => string[]): Promise<void> {
  lastTurn = lastTurn
    .then(async () => {
      const tokens = edit(await readPending()).slice(-KEPT_TOKENS);
      await (tokens.length > 0
        ? keepToken(tokens.join(' '), 'to-revoke')
        : deleteToken('to-revoke'));
    })
    .catch(warnOfStorageFailure);
  return lastTurn;
}

async function readPending(): Promise<string[]> {
  return (await readToken('to-revoke'))?.split(' ') ?? [];
}

async function tryToRevoke(token: string): Promise<void> {
  if (await requestRevocation(token)) {
    await editPending((tokens) => tokens.filter((other) => other !== token));
  }
}

/** Has the server revoke a token that the app has stopped using: now, or once it can be reached. */
export async function revoke(token: string): Promise<void> {
  await editPending((tokens) => [...tokens, token]);
  await tryToRevoke(token);
}

export function retryRevocations(): void {
  readPending()
    .then((tokens) => Promise.all(tokens.map(tryToRevoke)))
    .catch(warnOfStorageFailure);
}
