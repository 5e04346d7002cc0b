import { api, type Address } from '@hantar/core';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { updateCachedItems } from '../../../services/data/cache.ts';
import { useOnline } from '../../../services/server/connection.ts';
import { messageOf } from '../../../services/server/failures.ts';
import { useApiMutation } from '../../../services/data/queries.ts';
import { iconSize, sizes, useTheme } from '../../../theme/index.ts';
import { LinkRow, Row, showToast, Stack, Touchable } from '../../../ui/index.ts';
import { addressCaption } from '../../places/saved-address.ts';

interface AddressRowProps {
  address: Address;
  onPress: () => void;
}

export function AddressRow({ address, onPress }: AddressRowProps): ReactElement {
  return (
    <Row gap="none" align="stretch">
      <StarToggle address={address} />
      <Stack grow>
        <LinkRow title={address.label} caption={addressCaption(address)} onPress={onPress} />
      </Stack>
    </Row>
  );
}

function StarToggle({ address: { id, label, isFavourite } }: { address: Address }): ReactElement {
  const { colors } = useTheme();
  const online = useOnline();
  const star = useApiMutation(api.addresses.update, {
    onSuccess: (saved) =>
      updateCachedItems(api.addresses.list, (item) => (item.id === id ? saved : item)),
    onError: (error) => showToast({ message: messageOf(error) }),
  });
  const isStarred = star.isPending ? star.variables.body.isFavourite : isFavourite;

  return (
    <Touchable
      role="checkbox"
      aria-label={`Favourite: ${label}`}
      aria-checked={isStarred}
      feedback="light"
      disabled={!online}
      onPress={() => star.mutate({ params: { id }, body: { isFavourite: !isStarred } })}
      style={styles.star}
    >
      <Star
        aria-hidden
        size={iconSize.tab}
        color={isStarred ? colors.red.text : colors.textSecondary}
        fill={isStarred ? colors.red.text : 'none'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  star: {
    width: sizes.target,
    alignItems: 'flex-end',
    justifyContent: 'center',
    outlineOffset: -2,
  },
});
