export const radius = { xs: 6, sm: 8, md: 12, lg: 16, sheet: 24, round: 999 };
export const space = { none: 0, xxs: 2, xs: 6, sm: 8, md: 12, lg: 16, xl: 24 };

export const TOUCH = 44;
export const COLUMN_WIDTH = 768;
export const rise = { from: 48, ms: 160 };

export const fonts = {
  regular: 'IBMPlexSansArabic_400Regular',
  semibold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
};

const tone = (fill, text, solid) => ({ fill, text, solid });

const eitherScheme = {
  banner: ['#0c4a6e', '#0369a1'],
  onBanner: '#ffffff',
  onBannerMuted: '#e0f2fe',
  bannerGlass: 'rgba(255, 255, 255, 0.1)',
  bannerSteps: 'rgba(255, 255, 255, 0.05)',
  brand: '#0369a1',
  paper: '#ffffff',
  ink: '#0b1220',
};

export const light = {
  ...eitherScheme,
  scheme: 'light',
  primary: '#0369a1',
  onPrimary: '#ffffff',
  tint: '#e0f2fe',
  page: '#f8fafc',
  card: '#ffffff',
  border: '#e5e7eb',
  outline: '#cbd5e1',
  well: '#f1f5f9',
  track: '#e2e8f0',
  text: '#1e293b',
  muted: '#64748b',
  scrim: 'rgba(15, 23, 42, 0.4)',
  shadow: '0 6px 24px rgba(15, 23, 42, 0.16)',
  tones: {
    green: tone('#dcfce7', '#166534', '#16a34a'),
    orange: tone('#ffedd5', '#9a3412', '#d97706'),
    red: tone('#fee2e2', '#b91c1c', '#dc2626'),
    blue: tone('#e0f2fe', '#075985', '#0284c7'),
    purple: tone('#ede9fe', '#5b21b6', '#7c3aed'),
    teal: tone('#ccfbf1', '#115e59', '#0d9488'),
    pink: tone('#fce7f3', '#9d174d', '#db2777'),
    grey: tone('#f1f5f9', '#475569', '#94a3b8'),
  },
};

export const dark = {
  ...eitherScheme,
  scheme: 'dark',
  primary: '#38bdf8',
  onPrimary: '#082f49',
  tint: '#0c3554',
  page: '#0b1220',
  card: '#111c30',
  border: '#22304a',
  outline: '#3b4b68',
  well: '#18253d',
  track: '#22304a',
  text: '#e2e8f0',
  muted: '#94a3b8',
  scrim: 'rgba(2, 6, 23, 0.66)',
  shadow: '0 6px 24px rgba(0, 0, 0, 0.5)',
  tones: {
    green: tone('#10351f', '#86efac', '#22c55e'),
    orange: tone('#43240c', '#fdba74', '#fbbf24'),
    red: tone('#47161a', '#fca5a5', '#f87171'),
    blue: tone('#0c3554', '#7dd3fc', '#38bdf8'),
    purple: tone('#2b1f5c', '#c4b5fd', '#a78bfa'),
    teal: tone('#0d3836', '#5eead4', '#2dd4bf'),
    pink: tone('#48132f', '#f9a8d4', '#f472b6'),
    grey: tone('#1c2942', '#cbd5e1', '#64748b'),
  },
};
