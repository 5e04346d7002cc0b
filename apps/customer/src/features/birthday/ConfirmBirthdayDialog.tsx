import { BIRTHDAY_POINTS, formatDayAndMonth, formatPlainDate, isLeapDay } from '@hantar/core';
import Cake from 'lucide-react-native/icons/cake';
import type { ReactElement } from 'react';
import { Dialog } from '../../ui/index.ts';

interface ConfirmBirthdayDialogProps {
  /** As `birthdayField` gives it. The dialog is open while there is one. */
  birthday: string | undefined;
  onConfirm: () => void;
  onCancel: () => void;
  busy?: boolean;
}

/** The last look at a birthday, in words, before it locks. */
export function ConfirmBirthdayDialog({
  birthday,
  ...dialog
}: ConfirmBirthdayDialogProps): ReactElement | null {
  if (!birthday) return null;
  const leapNote = isLeapDay(birthday) ? ', or on the 28th in years without one' : '';
  return (
    <Dialog
      {...dialog}
      visible
      icon={Cake}
      title={`Born on ${formatPlainDate(birthday)}?`}
      message={`You get ${BIRTHDAY_POINTS} points every ${formatDayAndMonth(birthday)}${leapNote}. Once saved, only support can change the date.`}
      confirmLabel="Yes, that’s my birthday"
      cancelLabel="Change it"
    />
  );
}
