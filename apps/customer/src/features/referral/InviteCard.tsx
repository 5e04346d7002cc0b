import { formatCode, REFERRAL_WORTH } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '../../services/data/account.ts';
import { sizes } from '../../theme/index.ts';
import { Card, RoundButton, Text, Touchable } from '../../ui/index.ts';
import { useShare } from './use-share.ts';

/** The customer's code. It opens the Invite screen, and shares in one tap. */
export function InviteCard(): ReactElement | null {
  const navigation = useNavigation();
  const share = useShare();
  const code = useMe().data?.referralCode;
  if (!code) return null;
  return (
    <Card variant="dashed" style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Invite')} style={styles.text}>
        <Text variant="control">Invite a friend: {REFERRAL_WORTH} each</Text>
        <Text variant="caption" tone="strong">
          Your code <Text variant="label">{formatCode(code)}</Text>
        </Text>
      </Touchable>
      <RoundButton
        variant="primary"
        icon={Share2}
        label="Share my link"
        onPress={() => share.invite(code)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, minHeight: sizes.target, justifyContent: 'center' },
});
