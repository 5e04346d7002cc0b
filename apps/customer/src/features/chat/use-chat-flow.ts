import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '../../ui/index.ts';
import { keepChatFlowing } from './outbox.ts';

/** Keeps messages moving on every screen, and says so when one that had waited is refused. */
export function useChatFlow(): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      keepChatFlowing(({ threadId, refusal }) =>
        showToast({
          message: `Your message was not sent. ${refusal}`,
          action: { label: 'View', onPress: () => navigation.navigate('Chat', { threadId }) },
        }),
      ),
    [navigation],
  );
}
