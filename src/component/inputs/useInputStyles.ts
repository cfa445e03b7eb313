import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../theme/typography';

/** The box and text that all inputs share. */
export const useInputStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceRaised,
  },
  focusedBox: { borderColor: colors.text },
  invalidBox: { borderColor: colors.error },
  // No `lineHeight`: on iOS it moves single-line input text off center.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  codeInput: { fontFamily: FONT_FAMILIES.monoMedium },
}));
