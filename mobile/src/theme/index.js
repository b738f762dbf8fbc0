export { AppThemeProvider, useAppTheme, useThemedStyles } from './AppThemeProvider';
export { MAX_FONT_SCALE, radii, sizes, spacing, tones, typography } from './tokens';
