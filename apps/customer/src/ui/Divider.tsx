import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/index.ts';

export function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = makeStyles(({ colors }) => ({
  line: { height: 1, alignSelf: 'stretch', backgroundColor: colors.divider },
}));
