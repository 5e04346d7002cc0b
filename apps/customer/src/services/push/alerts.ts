import { z } from 'zod';

/** `denied` can be undone only in the device's or the browser's settings. */
export type AlertPermission = 'granted' | 'askable' | 'denied' | 'unsupported';

/** What a tap on an alert opens. The system keeps it, perhaps across an update of the app. */
export const subjectSchema = z.object({ link: z.string(), notificationId: z.string().optional() });
export type Subject = z.infer<typeof subjectSchema>;

export interface Alert {
  id: string;
  title: string;
  body: string;
  subject: Subject;
}

export interface Reminder extends Alert {
  /** Epoch milliseconds, by the server's clock. */
  at: number;
}

/** Notifications that the system shows, outside the app. */
export interface SystemAlerts {
  permission(): Promise<AlertPermission>;
  /** Browsers ask only during a press. */
  askPermission(): Promise<AlertPermission>;
  /** Does nothing without permission, and nor does `setReminders`. */
  raise(alert: Alert): Promise<void>;
  /** Replaces all of a kind. Absent where nothing can be scheduled. */
  setReminders?(kind: 'pickup' | 'birthday', reminders: Reminder[]): Promise<void>;
  /** Takes back what is shown, and what is scheduled. */
  withdrawAll(): Promise<void>;
  /** Reports taps, the one that started the app too, until the returned function is called. */
  onTap(listener: (subject: Subject) => void): () => void;
}

/** The list of notifications does not depend on alerts, so the app carries on without one. */
export function warnOfAlertFailure(error: unknown): void {
  console.warn('System notifications could not be used.', error);
}
