import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { heightAt, RESTS, type MapSheetProps } from './sheet-layout.ts';
import { useSheetStyles } from './sheet-styles.ts';
import { SheetHandle } from './SheetHandle.tsx';

/** A sheet that floats over the map and never closes. */
export function MapSheet({ height, rest, onRest, header, children }: MapSheetProps): ReactElement {
  const styles = useSheetStyles();
  const snapPoints = useMemo(() => RESTS.map((_, index) => heightAt(index, height)), [height]);
  return (
    <BottomSheet
      index={rest}
      snapPoints={snapPoints}
      onChange={onRest}
      enableDynamicSizing={false}
      // Otherwise VoiceOver takes the sheet for one element, and reads nothing in it.
      accessible={false}
      handleComponent={null}
      backgroundStyle={styles.panel}
    >
      <SheetHandle rest={rest} onRest={onRest} />
      <View style={styles.header}>{header}</View>
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
