export const lightColors = {
  background: '#f5f7fa',
  surface: '#ffffff',
  text: '#111827',
  textMuted: '#566070',
  border: '#e5e7eb',
  accentText: '#047857',
  accentFill: '#10b981',
  accentSurface: '#e3f7ee',
  button: '#14243b',
  buttonLabel: '#ffffff',
  chartSpent: '#14243b',
  warning: '#92400e',
  warningSurface: '#fef3c7',
  danger: '#b91c1c',
  dangerSurface: '#fee2e2',
  switchOff: '#8b94a3',
  toast: '#14243b',
  scrim: 'rgba(11, 21, 36, 0.6)',
};

export const darkColors = {
  background: '#0b1524',
  surface: '#14243b',
  text: '#f3f7fa',
  textMuted: '#9fb0c4',
  border: '#25395a',
  accentText: '#77f3bb',
  accentFill: '#77f3bb',
  accentSurface: '#173a45',
  button: '#77f3bb',
  buttonLabel: '#0b1524',
  chartSpent: '#7f9cc9',
  warning: '#fcd34d',
  warningSurface: '#3a3115',
  danger: '#fca5a5',
  dangerSurface: '#44202a',
  switchOff: '#5b7194',
  toast: '#2c4468',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** The colours on and of the header gradient, which are the same in both themes. */
export const brandColors = {
  navy: '#14243b',
  teal: '#0f766e',
  emerald: '#10b981',
  mint: '#77f3bb',
  paleMint: '#c4fbe1',
  onMint: '#0b1524',
  onGradient: '#ffffff',
  onGradientMuted: '#e2eef0',
  glass: 'rgba(255, 255, 255, 0.09)',
  shade: 'rgba(11, 21, 36, 0.35)',
};

export const gradient = {
  colors: [brandColors.navy, '#14384a', brandColors.teal],
  locations: [0, 0.55, 1],
};

/** Backgrounds for the initial of an app that has no icon. */
export const monogramColors = ['#be185d', '#1d4ed8', '#b45309', '#0f766e', '#6d28d9', '#475569'];

export const fonts = {
  medium: 'Manrope_500Medium',
  semiBold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
};

export const typography = {
  figure: { fontFamily: fonts.extraBold, fontSize: 72, lineHeight: 84, letterSpacing: -2 },
  title: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 29, letterSpacing: -0.3 },
  subheading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 24 },
  secondaryLabel: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  captionLabel: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
};

export const layout = {
  pageMargin: 20,
  cardPadding: 16,
  cardRadius: 20,
  headerRadius: 28,
  pillRadius: 27,
  buttonHeight: 54,
  touchTarget: 44,
};

/** Puts two items at opposite ends of a row, and on separate lines when large text needs it. */
export const splitRow = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
};
