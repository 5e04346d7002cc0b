import * as Haptics from 'expo-haptics';

const effects = {
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type Haptic = keyof typeof effects;

export function haptic(kind: Haptic): void {
  // A phone that cannot vibrate rejects the call, which changes nothing for the user.
  effects[kind]().catch(() => undefined);
}
