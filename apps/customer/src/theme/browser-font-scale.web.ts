import { create } from 'zustand';

const USUAL_FONT_SIZE = 16;

function readScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
}

/** The font size in the browser's settings, against the usual one. React Native Web ignores it. */
export const useBrowserFontScale = create<number>((set) => {
  // No event tells of a change, so watch something that is sized by the setting.
  const probe = document.createElement('div');
  probe.style.cssText = 'position: fixed; width: 1rem';
  document.body.append(probe);
  new ResizeObserver(() => set(readScale())).observe(probe);
  return readScale();
});
