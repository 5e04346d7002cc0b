import type { Html } from '@hantar/core';

const FRAME_ID = 'printed-page';

/** Prints from a hidden frame, since expo-print's web build would print the app instead. */
export async function printPage(page: Html): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: FRAME_ID, srcdoc: page.text, ariaHidden: 'true', tabIndex: -1 });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
