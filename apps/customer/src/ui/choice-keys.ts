/** Props that let a keyboard work a radio, tab, switch or checkbox. Phones do this themselves. */
export function choiceKeys(): object {
  return {};
}
