import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, sizes, space } from '../../theme/index.ts';
import { Touchable } from '../../ui/index.ts';
import { FIRST_REST, RESTS, type MapSheetProps } from './sheet-layout.ts';

/** The sheet's grip, which is also a button for those who cannot drag. */
export function SheetHandle({
  rest,
  onRest,
}: Pick<MapSheetProps, 'rest' | 'onRest'>): ReactElement {
  const styles = useStyles();
  const isFull = rest === RESTS.length - 1;
  return (
    <Touchable
      aria-label={isFull ? 'Show more of the map' : 'Show more details'}
      feedback="selection"
      onPress={() => onRest(isFull ? FIRST_REST : rest + 1)}
      style={styles.target}
    >
      <View style={styles.bar} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The target reaches down behind the heading, which keeps the sheet compact.
  target: {
    width: 2 * sizes.target,
    height: sizes.target,
    alignSelf: 'center',
    alignItems: 'center',
    paddingTop: space.sm,
    marginBottom: -space.xl,
  },
  bar: { width: 40, height: 5, borderRadius: radius.pill, backgroundColor: colors.handle },
}));
