// The color tokens of the app, the e-mails and the public pages.

export const LIGHT_COLORS = {
  background: '#E9EEF4',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F5F9',
  cardBorder: '#CFD8E3',
  divider: '#E2E8F0',
  inputBorder: '#8494A7',
  onSurface: '#0F172A',
  onSurfaceVariant: '#475569',
  brand: '#0A2F45',
  onBrand: '#FFFFFF',
  onBrandVariant: '#C2D6E3',
  /** Only on `brand`. */
  brandAccent: '#5EE0C0',
  /** Tracks, dividers and avatars on `brand`. */
  brandOverlay: 'rgba(255, 255, 255, 0.18)',
  /** The pressed state on `brand`. Visible on both navy and white. */
  brandRipple: 'rgba(132, 148, 167, 0.3)',
  selectedBorder: '#0A2F45',
  placeholder: '#64748B',
  primary: '#1F5FE0',
  onPrimary: '#FFFFFF',
  info: '#1A4FBC',
  infoContainer: '#E1EBFE',
  success: '#15703A',
  successContainer: '#DCF7E6',
  warning: '#96480A',
  warningContainer: '#FEF1CC',
  error: '#B91C1C',
  errorContainer: '#FDE5E5',
  backdrop: 'rgba(15, 23, 42, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0A141D',
  surface: '#13212E',
  surfaceVariant: '#1B2C3B',
  cardBorder: '#2A3E50',
  divider: '#223444',
  inputBorder: '#64798E',
  onSurface: '#EAF0F7',
  onSurfaceVariant: '#A7B6C6',
  brand: '#124563',
  selectedBorder: '#7FAAFF',
  placeholder: '#8A9BAE',
  primary: '#7FAAFF',
  onPrimary: '#08182B',
  info: '#A9C6FF',
  infoContainer: '#173258',
  success: '#6EE0A0',
  successContainer: '#11382A',
  warning: '#F7C66B',
  warningContainer: '#3E2E10',
  error: '#FF9C9C',
  errorContainer: '#451C20',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};
