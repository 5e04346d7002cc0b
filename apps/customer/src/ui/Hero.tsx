import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, OnDarkContext, radius, space, useTheme } from '../theme/index.ts';
import { Icon, type IconComponent } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface HeroProps {
  /** Drawn large and faint behind the content. */
  art?: IconComponent;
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
  onPress,
  disabled,
  label,
  style,
  testID,
  children,
}: HeroProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const card = {
    testID,
    style: [styles.hero, style],
    children: (
      <OnDarkContext value>
        {art && (
          <View style={styles.art}>
            <Icon icon={art} size={ART_SIZE} color={colors.heroArt} />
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
  art: { position: 'absolute', right: -space.lg, bottom: -space.sm },
}));
