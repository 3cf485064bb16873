export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radius = {
  tile: 12,
  field: 12,
  button: 14,
  card: 16,
  hero: 20,
  sheet: 28,
  round: 999,
};

export const sizes = { tile: 42, touchTarget: 48, field: 50, button: 52 };

export const typography = {
  badge: { fontSize: 12, lineHeight: 17, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 19, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 19, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 21, fontWeight: '400' },
  input: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  title: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 23, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 26, fontWeight: '800' },
  screenTitle: { fontSize: 22, lineHeight: 31, fontWeight: '800' },
  headline: { fontSize: 26, lineHeight: 35, fontWeight: '800' },
  balance: { fontSize: 34, lineHeight: 46, fontWeight: '800' },
};

/** Pairs of palette keys. The contrast test checks each pair in every theme. */
export const tones = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'textMuted', background: 'progressTrack' },
  solid: { foreground: 'onPrimary', background: 'primary' },
  accent: { foreground: 'onAccent', background: 'accent' },
  surface: { foreground: 'primary', background: 'surface' },
  hero: { foreground: 'onHero', background: 'heroOverlay' },
};
