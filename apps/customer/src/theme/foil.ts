/** A scratch card's gold, which is the same in both schemes. */
export const foilColors = {
  deep: '#F2A91B',
  bright: '#FFE9A3',
  glint: '#FFFFFF',
  ink: '#3D2600',
} as const;
