import { formatCode, REFERRAL_POINTS } from '@hantar/core';
import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme/index.ts';
import { Card, RoundButton, Text, Touchable } from '../../ui/index.ts';
import { useShareInvite } from './use-share-invite.ts';

/** The customer's code on Rewards. It opens the Invite screen, and shares in one tap. */
export function InviteCard({ code }: { code: string }): ReactElement {
  const navigation = useNavigation();
  const share = useShareInvite();
  return (
    <Card variant="dashed" style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Invite')} style={styles.text}>
        <Text variant="control">Invite a friend, {REFERRAL_POINTS} points each</Text>
        <Text variant="caption" tone="strong">
          Your code <Text variant="label">{formatCode(code)}</Text>
        </Text>
      </Touchable>
      <RoundButton
        variant="primary"
        icon={Share2}
        label="Share my link"
        onPress={() => void share(code)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, minHeight: sizes.target, justifyContent: 'center' },
});
