import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacity } from '../theme/index.ts';
import { choiceKeys } from './choice-keys';
import { haptic, type Haptic } from './haptics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'role'> {
  onPress: () => void;
  role?: 'button' | 'radio' | 'tab' | 'switch' | 'checkbox';
  feedback?: Haptic;
  style?: StyleProp<ViewStyle>;
  /** Replaces the usual dimming while pressed. */
  pressedStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const DIMMED = { opacity: opacity.pressed };
const DISABLED = { opacity: opacity.disabled };

/** The base of every control: a role, pressed and disabled looks, haptics and keyboard use. */
export function Touchable({
  onPress,
  role = 'button',
  feedback,
  disabled,
  style,
  pressedStyle = DIMMED,
  ...rest
}: TouchableProps): ReactElement {
  function press(): void {
    if (feedback) haptic(feedback);
    onPress();
  }

  return (
    <Pressable
      {...rest}
      {...(role !== 'button' && choiceKeys())}
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [disabled && DISABLED, style, pressed && pressedStyle]}
    />
  );
}
