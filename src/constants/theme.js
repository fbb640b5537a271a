export const colors = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  cardBorder: '#F1F5F9',
  divider: '#E2E8F0',
  inputBorder: '#CBD5E1',
  accent: '#16A34A',
  primary: '#15803D',
  primaryDark: '#14532D',
  tint: '#DCFCE7',
  tintLight: '#F0FDF4',
  text: '#111827',
  textSecondary: '#6B7280',
  // For secondary text on a grey or tinted surface, where `textSecondary` is below 4.5:1.
  textMuted: '#4B5563',
  decorativeIcon: '#9CA3AF',
  onDark: '#FFFFFF',
  dark: '#111827',
  scrim: 'rgba(17, 24, 39, 0.55)',
  photoShade: 'rgba(0, 0, 0, 0.5)',
  onDarkFaint: 'rgba(255, 255, 255, 0.22)',
  danger: '#B91C1C',
  dangerLight: '#FEF2F2',
  dangerBorder: '#FECACA',
  warningBorder: '#F59E0B',
  info: '#1D4ED8',
  mapBackground: '#3F5B38',
  mapFill: '#4ADE80',
  mapPosition: '#2563EB',
  mapError: '#DC2626',
  mapHint: 'rgba(17, 24, 39, 0.78)',
  sun: '#D97706',
};

export const tones = {
  success: { background: '#DCFCE7', text: '#166534' },
  warning: { background: '#FEF3C7', text: '#92400E' },
  danger: { background: '#FEE2E2', text: '#B91C1C' },
  info: { background: '#DBEAFE', text: '#1D4ED8' },
  neutral: { background: '#EEF2F6', text: '#374151' },
  strong: { background: colors.primaryDark, text: colors.onDark },
};

export const radius = { card: 18, hero: 22, button: 14, input: 12, pill: 999 };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const typography = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  headline: { fontSize: 21, lineHeight: 27, fontWeight: '800' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  secondary: { fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  tag: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16 },
};

export const shadows = {
  card: '0 1px 4px rgba(15, 23, 42, 0.06)',
  raised: '0 4px 12px rgba(15, 23, 42, 0.22)',
};

export const MIN_TOUCH_SIZE = 48;
