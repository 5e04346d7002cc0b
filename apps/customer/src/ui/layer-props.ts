import type { ReactNode } from 'react';

export interface LayerProps {
  label: string;
  /** Called by Escape, Android's Back and VoiceOver's scrub. */
  onBack: () => void;
  children: ReactNode;
}
