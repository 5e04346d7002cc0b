import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the device asks for less motion. Until it has answered, things keep still. */
export const useReducedMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => set(reduced));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => set(reduced));
  return true;
});
