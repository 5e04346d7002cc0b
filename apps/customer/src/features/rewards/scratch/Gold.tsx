import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';
import { foilColors } from '../../../theme/index.ts';

const GLINTS =
  'M72 14q1 9 10 10q-9 1-10 10q-1-9-10-10q9-1 10-10zM22 58q.6 5.4 6 6q-5.4.6-6 6q-.6-5.4-6-6q5.4-.6 6-6zM44 10q.4 3.6 4 4q-3.6.4-4 4q-.4-3.6-4-4q3.6-.4 4-4z';

/** Fills the Svg that holds it with gold foil. */
export function Gold(): ReactElement {
  const id = useId().replace(/\W/g, '');
  return (
    <>
      <Defs>
        <LinearGradient id={`${id}sheen`} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={foilColors.deep} />
          <Stop offset="0.5" stopColor={foilColors.bright} />
          <Stop offset="1" stopColor={foilColors.deep} />
        </LinearGradient>
        <Pattern id={`${id}glints`} width="96" height="120" patternUnits="userSpaceOnUse">
          <Path d={GLINTS} fill={foilColors.glint} opacity={0.7} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id}sheen)`} />
      <Rect width="100%" height="100%" fill={`url(#${id}glints)`} />
    </>
  );
}
