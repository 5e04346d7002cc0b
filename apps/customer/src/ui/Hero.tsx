import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, OnDarkContext, radius, space, useTheme } from '../theme/index.ts';
import { Icon, type IconComponent } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface HeroProps {
  /** Drawn large and faint behind the content. */
  art?: IconComponent;
  /** A page's main action. It is red in the dark scheme, where a dark card would sink. */
  primary?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  /** The spoken name of a pressable hero, where its text would not do. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

const ART_SIZE = 156;

/** A dark card. Its content takes the dark scheme's colours by itself. */
export function Hero({
  art,
  primary,
  onPress,
  disabled,
  label,
  style,
  testID,
  children,
}: HeroProps): ReactElement {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const isRed = primary && dark;
  const card = {
    testID,
    style: [styles.hero, isRed && styles.red, style],
    children: (
      <OnDarkContext value>
        {art && (
          <View style={[styles.art, isRed && styles.faint]}>
            <Icon icon={art} size={ART_SIZE} color={isRed ? colors.red.border : colors.heroArt} />
          </View>
        )}
        {children}
      </OnDarkContext>
    ),
  };
  return onPress ? (
    <Touchable
      {...card}
      aria-label={label}
      feedback="medium"
      disabled={disabled}
      onPress={onPress}
    />
  ) : (
    <View {...card} />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hero: {
    gap: space.sm,
    padding: space.xxl,
    borderRadius: radius.tile,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
  red: { backgroundColor: colors.red.fill },
  faint: { opacity: 0.45 },
  art: { position: 'absolute', right: -space.lg, bottom: -space.sm },
}));
