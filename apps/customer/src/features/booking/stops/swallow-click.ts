/** On a phone, a drag takes the touch from the button under it, which is then not pressed. */
export function swallowClick(): void {}
