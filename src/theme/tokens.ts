// tailwind.config.js loads this file in Node, so it must not import React Native.

export const colors = {
  primary: '#274b46',
  'primary-fill': '#376a63',
  'primary-soft': '#c3dbd6',
  'primary-tint': '#e3eeec',
  'primary-wash': '#f1f7f5',
  'on-primary-muted': '#d3e2df',
  accent: '#fdd744',
  'fab-background': '#191313',
  'chip-active': '#1f2937',
  background: '#fbfbfe',
  surface: '#ffffff',
  'surface-muted': '#f3f4f6',
  divider: '#eef0f2',
  'field-border': '#c7ccd1',
  disabled: '#c7ccd1',
  skeleton: '#e5e7eb',
  backdrop: '#00000073',
  text: '#191c1b',
  'text-muted': '#5f6663',
  danger: '#b91c1c',
  'danger-bright': '#dc2626',
  'danger-soft': '#f08a8a',
  'danger-tint': '#fee2e2',
  warning: '#92400e',
  'warning-bright': '#d97706',
  'warning-tint': '#fef3c7',
  info: '#1d4ed8',
  'info-tint': '#dbeafe',
  success: '#166534',
  'success-bright': '#16a34a',
  'success-soft': '#7dcb80',
  'success-tint': '#dcfce7',
  neutral: '#4b5563',
  'neutral-tint': '#f3f4f6',
} as const;

export type ColorName = keyof typeof colors;

export type Tone = 'danger' | 'warning' | 'primary' | 'info' | 'success' | 'neutral';

export const tones: Record<Tone, { fill: ColorName; text: ColorName }> = {
  danger: { fill: 'danger-tint', text: 'danger' },
  warning: { fill: 'warning-tint', text: 'warning' },
  primary: { fill: 'primary-tint', text: 'primary' },
  info: { fill: 'info-tint', text: 'info' },
  success: { fill: 'success-tint', text: 'success' },
  neutral: { fill: 'neutral-tint', text: 'neutral' },
};

export const fonts = {
  regular: 'Onest-Regular',
  medium: 'Onest-Medium',
  semibold: 'Onest-SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.semibold, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  tabTitle: { fontFamily: fonts.semibold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  figure: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  title: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26 },
  section: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 24 },
  value: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const;

export const radii = { field: 10, button: 12, card: 16, sheet: 24 } as const;

export const layout = { gutter: 20, tabBarHeight: 60, tabBarOverhang: 16 } as const;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.05)' },
  bar: { boxShadow: '0 -2px 8px rgba(0, 0, 0, 0.05)' },
  raised: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.18)' },
} as const;

export const motion = { durationMs: 250, riseDistance: 10 } as const;
