export const colors = {
  background: '#000000',
  chrome: '#0b0b0c',
  surface: '#121214',
  control: '#1d1d21',
  track: '#2b2b31',
  border: '#232328',
  tick: '#55555f',

  textPrimary: '#f5f3ee',
  textSecondary: '#a2a2ae',
  textMuted: '#858592',

  /** Tone, pitch and selection. */
  accent: '#ffa524',
  accentDeep: '#b86a00',
  accentPale: '#ffe2b3',
  textOnAccent: '#1a1000',

  /** Air, and nothing else. */
  breath: '#6fd3ff',
  breathFillStart: '#182226',
  breathFillEnd: '#2b4a58',

  success: '#4ade80',
  error: '#ff6b5e',
  errorSurface: '#3a1512',
  textOnError: '#ffd0ca',
  noticeSurface: '#2b1c05',
  textOnNotice: '#d9c6a5',

  whiteKeyTop: '#bdbcb7',
  whiteKeyMiddle: '#e9e7e0',
  whiteKeyBottom: '#f7f5ef',
  blackKeyTop: '#0c0c0e',
  blackKeyBottom: '#2e2e35',
  blackKeyEdge: '#151518',
  keyShadow: '#00000059',
  textOnKey: '#3d3b37',
  disabledKeyOverlay: '#121214b8',
  fingerRing: '#ffffff',
  fingerRingFill: '#ffffff47',
} as const;
