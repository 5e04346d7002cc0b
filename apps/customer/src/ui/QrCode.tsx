import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { plainRenderer, QrCodeSvg } from 'react-native-qr-svg';
import { fixedColors, radius, space } from '../theme/index.ts';

interface QrCodeProps {
  value: string;
  /** The spoken name. */
  label: string;
  /** The code's width, without its margin. */
  size?: number;
  testID?: string;
}

// The renderer's default padding leaves hairlines between the squares.
const SEAMLESS = { ...plainRenderer, options: { padding: 0 } };

/** Black squares on white with a quiet margin in both schemes, since scanners need that. */
export function QrCode({ value, label, size = 200, testID }: QrCodeProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} testID={testID} style={styles.margin}>
      <QrCodeSvg
        value={value}
        frameSize={size}
        renderer={SEAMLESS}
        dotColor={fixedColors.black}
        backgroundColor={fixedColors.white}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  margin: {
    alignSelf: 'center',
    padding: space.xxl,
    borderRadius: radius.card,
    backgroundColor: fixedColors.white,
  },
});
