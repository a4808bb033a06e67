// No imports here: the editor's web view and the exported HTML use these values too.

export const LIGHT_PALETTE = {
  page: '#f9fafb',
  card: '#ffffff',
  /** A ground inside a card: hover, skeletons, tracks. */
  sunken: '#f3f4f6',
  border: '#e5e7eb',
  controlBorder: '#8b93a1',
  text: '#1a1a1a',
  secondary: '#666666',
  muted: '#6b7280',
  accent: '#2563eb',
  accentTint: '#eff6ff',
  onAccent: '#ffffff',
  error: '#b91c1c',
  errorTint: '#fef2f2',
  success: '#166534',
  warning: '#92400e',
  warningTint: '#fef3c7',
  /** Behind highlighted text and search matches, under `text`. */
  mark: '#fde68a',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  page: '#111827',
  card: '#1f2937',
  sunken: '#273244',
  border: '#374151',
  controlBorder: '#6b7280',
  text: '#f9fafb',
  secondary: '#9ca3af',
  muted: '#9ca3af',
  accent: '#60a5fa',
  accentTint: '#1e3a5f',
  onAccent: '#111827',
  error: '#f87171',
  errorTint: '#451a1a',
  success: '#86efac',
  warning: '#fbbf24',
  warningTint: '#422006',
  mark: '#854d0e',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const SUBJECT_COLORS = {
  blue: '#2563eb',
  sky: '#0284c7',
  teal: '#0d9488',
  green: '#16a34a',
  lime: '#65a30d',
  amber: '#d97706',
  orange: '#ea580c',
  red: '#dc2626',
  pink: '#db2777',
  purple: '#9333ea',
  indigo: '#6366f1',
  slate: '#64748b',
} as const;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 8, card: 12, sheet: 16, pill: 999 } as const;

export const TOUCH_TARGET_PX = 44;
export const WIDE_FROM_PX = 768;
export const CONTENT_MAX_PX = 1280;
/** For prose, results and forms, which read badly when wider. */
export const READING_MAX_PX = 760;

export const TYPE = {
  display: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  section: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;
