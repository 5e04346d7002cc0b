import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/index.ts';

/** A column of round buttons at the map's lower right, above the credits. */
export function MapButtons(props: { bottomInset: number; children: ReactNode }): ReactElement {
  return (
    <View style={[styles.column, { bottom: props.bottomInset + space.xxl }]}>{props.children}</View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', right: space.lg, gap: space.sm },
});
