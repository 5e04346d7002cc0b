/**
 * Call it as a drag ends. The handle has travelled with the mouse, so the browser sees a press and a
 * release on one button, and follows with a click.
 */
export function swallowClick(): void {
  const swallow = (event: Event): void => event.stopPropagation();
  window.addEventListener('click', swallow, { capture: true, once: true });
  // If no click follows, whatever the customer does next must not be taken for it.
  for (const next of ['pointerdown', 'keydown']) {
    window.addEventListener(next, () => window.removeEventListener('click', swallow, true), {
      capture: true,
      once: true,
    });
  }
}
