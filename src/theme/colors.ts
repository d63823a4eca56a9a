export const colors = {
  primary: '#5F30AA',
  primaryBright: '#7036EC',
  primarySoft: '#A98BE0',
  tint: '#F5F3FF',
  tintStrong: '#DFD6EE',
  onPrimary: '#FFFFFF',
  onPrimaryVeil: 'rgba(255, 255, 255, 0.25)',
  gold: '#FFE08A',
  text: '#222222',
  textSecondary: '#666666',
  page: '#F9FAFB',
  card: '#FFFFFF',
  inputFill: '#F0F0F0',
  hairline: '#EEEEEE',
  outline: '#8C8C8C',
  error: '#B71D18',
  errorPanel: '#FEF1F1',
  warning: '#92400E',
  warningPanel: '#FFFBEB',
  success: '#065F46',
  successPanel: '#ECFDF5',
  scrim: 'rgba(0, 0, 0, 0.3)',
  clear: 'transparent'
} as const

export type ColorName = keyof typeof colors

export const floatingShadow = '0 4px 14px rgba(34, 16, 64, 0.22)'
