import { useEffect } from 'react';
import { create } from 'zustand';
import { useIsForeground } from '../device/foreground.ts';
import { warnOfAlertFailure, type AlertPermission } from './alerts.ts';
import { notificationService } from './push.ts';

const usePermission = create<AlertPermission | undefined>(() => undefined);

function note(answer: Promise<AlertPermission>): void {
  answer.then((permission) => usePermission.setState(permission), warnOfAlertFailure);
}

/** Undefined until it has been read. It is read again on a return, perhaps from Settings. */
export function useAlertPermission(): AlertPermission | undefined {
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) note(notificationService.permission());
  }, [isForeground]);
  return usePermission();
}

export function askForAlerts(): void {
  note(notificationService.askPermission());
}
