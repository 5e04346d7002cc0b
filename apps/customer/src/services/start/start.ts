import { focusManager, onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import { probeServer } from '../server/api.ts';
import { isOnline, onOnlineChange, watchConnection } from '../server/connection.ts';
import { startCrashReports } from '../crash/index.ts';
import { followEndings } from '../data/endings.ts';
import { holdFirstReads, releaseReads } from '../data/first-reads.ts';
import { applyLiveUpdates } from '../data/live-updates.ts';
import { keepCachePerUser } from '../data/offline-cache.ts';
import { onForegroundChange } from '../device/foreground.ts';
import { notificationService } from '../push/push.ts';
import { ANSWER_MS } from '../server/socket-link.ts';
import { followOtherTabs } from './other-tabs';
import { retryRevocations, revoke } from '../server/revocations.ts';
import { restoreSession } from '../session/session.ts';
import { keepSocketOpen } from '../server/socket.ts';

/** Starts all that runs behind the screens, and returns the function that stops it. */
export function startServices(): () => void {
  // Zod would generate code for each schema, which a start that reads each once never earns back.
  z.config({ jitless: true });
  onlineManager.setEventListener((setOnline) => {
    setOnline(isOnline());
    return onOnlineChange(setOnline);
  });
  focusManager.setEventListener(onForegroundChange);
  const stops = [
    startCrashReports(),
    watchConnection(probeServer),
    onOnlineChange((online) => online && retryRevocations()),
    keepCachePerUser(),
    applyLiveUpdates(),
    holdFirstReads(),
    keepSocketOpen(() => {
      releaseReads();
      probeServer(ANSWER_MS);
    }),
    followOtherTabs(),
    followEndings(),
    notificationService.start(),
  ];
  void restoreSession(revoke);
  retryRevocations();
  return () => stops.forEach((stop) => stop());
}
