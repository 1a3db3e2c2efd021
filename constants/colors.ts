export type ColorScheme = 'light' | 'dark';

/** A meaning, drawn as a foreground colour on its own tint. */
export type Tone = 'success' | 'warning' | 'info' | 'highlight' | 'danger' | 'neutral';

const sharedColors = {
  accent: '#F97316',
  onAccent: '#151D4F',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C3C8E2',
  headerControl: '#FFFFFF1F',
  gradientStart: '#151D4F',
  gradientEnd: '#2B3A8C',
  switchThumb: '#FFFFFF',
  toastAction: '#FDBA74',
};

const lightColors = {
  ...sharedColors,
  header: '#151D4F',
  headerSelection: '#FFFFFF',
  primary: '#1E2B6B',
  onPrimary: '#FFFFFF',
  background: '#F7F8FC',
  card: '#FFFFFF',
  input: '#F8F9FD',
  inputBorder: '#E5E7EB',
  border: '#E5E7EB',
  track: '#C7CDEB',
  chartCost: '#C7CDEB',
  chartSelectedCost: '#FDBA74',
  text: '#111827',
  muted: '#5F6776',
  backdrop: '#0B102699',
  toast: '#151D4F',
  success: '#15803D',
  successTint: '#F0FDF4',
  warning: '#C2410C',
  warningTint: '#FFF7ED',
  info: '#1D4ED8',
  infoTint: '#EFF6FF',
  highlight: '#5B46D9',
  highlightTint: '#F0EEFF',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  neutral: '#5F6776',
  neutralTint: '#F1F3F8',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...sharedColors,
  header: '#111737',
  headerSelection: '#B4C0FF',
  primary: '#B4C0FF',
  onPrimary: '#0B1026',
  background: '#0B1026',
  card: '#161C38',
  input: '#0F1530',
  inputBorder: '#4A5590',
  border: '#2A3257',
  track: '#3B4577',
  chartCost: '#5A67A8',
  chartSelectedCost: '#A85214',
  text: '#F3F4F6',
  muted: '#A3ABC6',
  backdrop: '#000000B3',
  toast: '#3B4577',
  success: '#4ADE80',
  successTint: '#10301F',
  warning: '#FDBA74',
  warningTint: '#3A2110',
  info: '#93C5FD',
  infoTint: '#14264D',
  highlight: '#C4B5FD',
  highlightTint: '#272057',
  danger: '#FCA5A5',
  dangerTint: '#3B1519',
  neutral: '#A3ABC6',
  neutralTint: '#20274A',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };
