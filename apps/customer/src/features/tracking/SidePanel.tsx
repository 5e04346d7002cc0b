import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, sizes, space } from '../../theme/index.ts';
import type { MapSheetProps } from './sheet-layout.ts';
import { useSheetStyles } from './sheet-styles.ts';

/** Takes the sheet's place on a screen that is wide enough to show it beside the map. */
export function SidePanel({
  header,
  children,
}: Pick<MapSheetProps, 'header' | 'children'>): ReactElement {
  const sheet = useSheetStyles();
  const styles = useStyles();
  const { top, right } = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingTop: top + space.lg, paddingRight: right }]}>
      <View style={sheet.header}>{header}</View>
      <ScrollView tabIndex={0} contentContainerStyle={sheet.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    width: sizes.panel,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.raised,
  },
}));
