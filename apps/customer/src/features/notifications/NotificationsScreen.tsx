import { api, MINUTE } from '@hantar/core';
import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { QueryState } from '../../components/QueryState.tsx';
import { useOpenNotification } from '../../components/use-open-notification.ts';
import { usePullToRefresh } from '../../components/use-pull-to-refresh.ts';
import { useNow } from '../../services/server/clock.ts';
import { useOnline } from '../../services/server/connection.ts';
import { messageOf } from '../../services/server/failures.ts';
import { useApi, useApiMutation, usePagedApi } from '../../services/data/queries.ts';
import { Banner, EmptyState, Loading, RoundButton } from '../../ui/index.ts';
import { NotificationCard } from './NotificationCard.tsx';

export function NotificationsScreen(): ReactElement {
  const { list, unread, markAllRead } = api.notifications;
  const notifications = usePagedApi(list, { query: {} });
  const count = useApi(unread).data?.count ?? 0;
  const readAll = useApiMutation(markAllRead, { refreshes: [list, unread] });
  const open = useOpenNotification();
  const pull = usePullToRefresh(notifications.refetch);
  const online = useOnline();
  const now = useNow(MINUTE);

  return (
    <Page
      title="Notifications"
      caption={count > 0 ? `${count} unread` : undefined}
      scroll={false}
      actions={
        <RoundButton
          icon={CheckCheck}
          label="Mark all as read"
          disabled={count === 0 || !online}
          onPress={() => readAll.mutate(undefined)}
        />
      }
    >
      {readAll.error && <Banner kind="error" message={messageOf(readAll.error)} />}
      <QueryState
        query={notifications}
        empty={
          <EmptyState
            icon={Bell}
            title="No notifications yet"
            message="News of your orders, messages and rewards will show here."
          />
        }
      >
        {(items) => (
          <FlashList
            {...pull}
            data={items}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={notifications.loadMore}
            ListFooterComponent={notifications.isFetchingNextPage ? <Loading /> : null}
            renderItem={({ item }) => (
              <NotificationCard notification={item} now={now} onPress={() => open(item)} />
            )}
          />
        )}
      </QueryState>
    </Page>
  );
}
