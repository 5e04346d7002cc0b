import { useWindowDimensions, type ViewStyle } from 'react-native';
import { sizes } from '../../theme/index.ts';

const SHORT_HEIGHT = 640;

export const narrowColumn: ViewStyle = {
  width: '100%',
  maxWidth: sizes.dialog,
  alignSelf: 'center',
};

/** On a short screen, a picture would push the main button out of sight. */
export function useHasRoomForArt(): boolean {
  return useWindowDimensions().height >= SHORT_HEIGHT;
}
