import { faApple } from '@fortawesome/free-brands-svg-icons/faApple';
import { faGoogle } from '@fortawesome/free-brands-svg-icons/faGoogle';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Wallet } from '../../services/payments/index.ts';
import { iconSize, useTheme } from '../../theme/index.ts';

/** From Font Awesome Free (CC BY 4.0), since Lucide has no brands. */
const MARKS = { apple_pay: faApple, google_pay: faGoogle };

export function WalletMark({ wallet }: { wallet: Wallet }): ReactElement {
  const [width, height, , , path] = MARKS[wallet].icon;
  const size = iconSize.control;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${width} ${height}`}>
      <Path d={String(path)} fill={useTheme().colors.text} />
    </Svg>
  );
}
