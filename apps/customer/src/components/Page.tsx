import type { ComponentProps, ReactElement } from 'react';
import { Header, Screen } from '../ui/index.ts';
import { NotificationBanner } from './NotificationBanner.tsx';
import { OfflineBanner } from './OfflineBanner.tsx';
import { useGoBack } from './use-go-back.ts';

interface PageProps
  extends ComponentProps<typeof Screen>, Omit<ComponentProps<typeof Header>, 'overTitle'> {
  /** A tab, or another screen with nothing behind it, which has no back button. */
  root?: boolean;
  /** What being offline means here, such as "Booking needs a connection." */
  offlineNote?: string;
}

/** The frame of a screen: its header with a back button, the offline banner, then `header`. */
export function Page({
  title,
  caption,
  step,
  actions,
  onBack,
  onClose,
  root,
  offlineNote,
  header,
  ...screen
}: PageProps): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen
      {...screen}
      header={
        <>
          <Header
            title={title}
            caption={caption}
            step={step}
            actions={actions}
            overTitle={<NotificationBanner />}
            onBack={onBack ?? (root || onClose ? undefined : goBack)}
            onClose={onClose}
          />
          <OfflineBanner note={offlineNote} />
          {header}
        </>
      }
    />
  );
}
