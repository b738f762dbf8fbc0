export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { control: 12, card: 16, hero: 20, sheet: 24, round: 999 };

export const sizes = { control: 50, touchTarget: 44, iconTile: 40 };

export const MAX_FONT_SCALE = 1.6;

export const typography = {
  display: { fontSize: 44, lineHeight: 52, fontWeight: '800', letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.6 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  section: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  footnote: { fontSize: 11, lineHeight: 15, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  label: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};

/** Palette keys of each tone's content color and of the container color behind it. */
export const tones = {
  primary: { content: 'primary', container: 'primaryContainer' },
  neutral: { content: 'textSubtle', container: 'surfaceMuted' },
  success: { content: 'success', container: 'successContainer' },
  danger: { content: 'danger', container: 'dangerContainer' },
  personalBest: { content: 'personalBest', container: 'personalBestContainer' },
};
