import { Share } from 'react-native';
import { copyText } from './clipboard.ts';

export type ShareOutcome = 'shared' | 'dismissed' | 'copied' | 'failed';

/** Opens the share sheet. Where there is none, as in most desktop browsers, it copies the text. */
export async function shareText(message: string): Promise<ShareOutcome> {
  try {
    // Browsers resolve with nothing.
    const result: { action: string } | undefined = await Share.share({ message });
    return result?.action === 'dismissedAction' ? 'dismissed' : 'shared';
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return 'dismissed';
    return (await copyText(message)) ? 'copied' : 'failed';
  }
}
