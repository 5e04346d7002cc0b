import { StackActions, useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/index.ts';

/** Fills a later step that a link or the browser's history opened too early. */
export function UnfinishedStops({ problem }: { problem: string | null }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={MapPin}
      title="The stops come first"
      message={problem ?? undefined}
      action={{
        label: 'Go to stops',
        onPress: () => navigation.dispatch(StackActions.popTo('Stops')),
      }}
    />
  );
}
