import { makeStyles, radius, shadows, space } from '../../theme/index.ts';

export const useSheetStyles = makeStyles(({ colors }) => ({
  panel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.raised,
    boxShadow: shadows.sheet,
  },
  header: { paddingHorizontal: space.lg, paddingBottom: space.md, pointerEvents: 'box-none' },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.huge },
}));
