import type { ReactElement } from 'react';
import { Animated, StyleSheet, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { useAnimatedNumber } from '../../../ui/index.ts';
import { Foil, type FoilProps } from './Foil.tsx';
import type { Point } from './scratches.ts';
import { useScratching } from './use-scratching.ts';

/** A finger on the foil must not scroll the page. */
const HOLDS_TOUCH = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

function pointOf({ nativeEvent }: GestureResponderEvent): Point {
  return { x: nativeEvent.locationX, y: nativeEvent.locationY };
}

/** The phones' gesture libraries would be a megabyte of script in a browser. */
export function ScratchFoil(props: FoilProps): ReactElement {
  const { path, rub, onLayout } = useScratching(props);
  const opacity = useAnimatedNumber(props.isCleared ? 0 : 1);
  return (
    <Animated.View
      testID="scratch-foil"
      style={[StyleSheet.absoluteFill, HOLDS_TOUCH, { opacity }]}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => rub(pointOf(event), 'start')}
      onResponderMove={(event) => rub(pointOf(event))}
    >
      <Foil scratches={path} />
    </Animated.View>
  );
}
