import type { KeyboardEvent } from 'react';

const STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};
const GROUP = '[role="radiogroup"], [role="tablist"]';
const ENABLED_CHOICE = ':is([role="radio"], [role="tab"]):not([aria-disabled="true"])';

function choiceToPress(current: HTMLElement, key: string): HTMLElement | undefined {
  if (key === ' ') return current;
  const step = STEPS[key];
  const group = current.closest(GROUP);
  if (!step || !group) return undefined;
  const choices = [...group.querySelectorAll<HTMLElement>(ENABLED_CHOICE)];
  return choices.at((choices.indexOf(current) + step) % choices.length);
}

function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const choice = choiceToPress(event.currentTarget, event.key);
  if (!choice) return;
  event.preventDefault();
  choice.focus();
  choice.click();
}

/** react-native-web presses these roles only on Enter, where people expect Space and the arrows. */
export function choiceKeys(): object {
  return { onKeyDown };
}
