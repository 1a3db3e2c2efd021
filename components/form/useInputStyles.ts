import { radii, TOUCH_TARGET } from '../../constants/theme';
import { fontFamilies, textVariants } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/useTheme';

/** The look that text fields, select fields, steppers and search fields share. */
export const useInputStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET - 2,
    padding: 0,
    fontSize: textVariants.body.fontSize,
    fontFamily: fontFamilies.regular,
    color: colors.text,
    includeFontPadding: false,
    // The box draws the focus state.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
