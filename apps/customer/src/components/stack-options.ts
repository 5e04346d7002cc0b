import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'slide_from_right',
  // iOS 26 goes back on a swipe from anywhere, which would fight maps, dragging and scratching.
  fullScreenGestureEnabled: false,
};
