/**
 * A public-housing block's postal code ends with its number, after a digit that usually stands for
 * its letter: 560123 is block 123, and 823273 is block 273C. Other buildings have a higher digit.
 */
const PUBLIC_HOUSING_CODE = /^(?:\d\d[0-2]|(?:5[1246]|6[4578]|7[3569]|82)3)/;

/** The block that a postal code spells, if it is of the kind that spells one. */
export function blockOfCode(postalCode: string): string | undefined {
  if (!PUBLIC_HOUSING_CODE.test(postalCode)) return undefined;
  return `${Number(postalCode.slice(3))}${['', 'A', 'B', 'C'][Number(postalCode.charAt(2))]}`;
}

/** Whether two blocks have a number in common, as "12A" and "12" do, or "25-27" and "27". */
export function shareNumber(a: string, b: string): boolean {
  const numbersIn = (block: string): number[] => block.match(/\d+/g)?.map(Number) ?? [];
  return numbersIn(a).some((number) => numbersIn(b).includes(number));
}
