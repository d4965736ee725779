export const colors = {
  background: '#081041',
  surface: '#1A234F',
  surfaceRaised: '#2C3368',
  surfaceSheet: '#111A4F',
  surfaceLight: '#FFFFFF',
  accent: '#FED428',
  textPrimary: '#FFFFFF',
  textSecondary: '#A9ADC8',
  textOnLight: '#111827',
  textSecondaryOnLight: '#6B7280',
  success: '#4ADE80',
  warning: '#D1A908',
  danger: '#FF8A8A',
  successOnLight: '#15803D',
  dangerOnLight: '#DC3545',
  /** Rules on the page background and on sheets. */
  divider: '#222A5A',
  dividerOnLight: '#D1D5DB',
  /** Behind controls that float over a photo. */
  overlay: 'rgba(8, 16, 65, 0.75)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  gallery: '#000000',
} as const;

export type ColorName = keyof typeof colors;
