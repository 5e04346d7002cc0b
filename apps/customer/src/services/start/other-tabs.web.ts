import { writesAnswered } from '../server/api.ts';
import { adoptSession, useSession } from '../session/session.ts';
import { noteOutsideChange } from '../device/storage.ts';
import { TOKEN_KEY } from '../device/token.web.ts';

async function followSignOut(): Promise<void> {
  const { token } = useSession.getState();
  await writesAnswered();
  if (useSession.getState().token === token) adoptSession(null);
}

function follow({ key, newValue }: StorageEvent): void {
  // A session's token is the last of it to be stored or erased.
  if (key === TOKEN_KEY) {
    if (newValue === null) void followSignOut();
    else adoptSession(newValue);
  } else if (key !== null) {
    noteOutsideChange(key, newValue);
  }
}

/** A browser's tabs share one storage, and so one session, even while they are offline. */
export function followOtherTabs(): () => void {
  window.addEventListener('storage', follow);
  return () => window.removeEventListener('storage', follow);
}
