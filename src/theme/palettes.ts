/** Fills that carry white text or stand beside a word. They are the same by day and by night. */
const fills = {
  primary: '#1976d2',
  danger: '#c62828',
  onFill: '#ffffff',
  intensive: '#f44336',
  rotting: '#ff9800',
  mature: '#4caf50',
  closed: '#9e9e9e',
};

export const lightPalette = {
  ...fills,
  background: '#f5f5f5',
  card: '#ffffff',
  dialog: '#ffffff',
  border: '#e0e0e0',
  fieldLine: '#8a8a8a',
  text: '#333333',
  secondaryText: '#616161',
  neutralTint: '#eeeeee',
  primaryText: '#1565c0',
  primaryTint: '#e3f2fd',
  errorText: '#c62828',
  errorTint: '#ffebee',
  cautionText: '#8a4b00',
  cautionTint: '#fff3e0',
  successText: '#1b5e20',
  successTint: '#e8f5e9',
  bottom: '#1565c0',
  middle: '#e65100',
  top: '#6a1b9a',
};

export type Palette = typeof lightPalette;

export type ColourName = keyof Palette;

export const darkPalette: Palette = {
  ...fills,
  background: '#121212',
  card: '#1e1e1e',
  dialog: '#2c2c2c',
  border: '#383838',
  fieldLine: '#757575',
  text: '#e0e0e0',
  secondaryText: '#a0a0a0',
  neutralTint: '#2c2c2c',
  primaryText: '#64b5f6',
  primaryTint: '#152c42',
  errorText: '#ef9a9a',
  errorTint: '#3d1f1f',
  cautionText: '#ffcc80',
  cautionTint: '#3a2b12',
  successText: '#a5d6a7',
  successTint: '#1b3320',
  bottom: '#64b5f6',
  middle: '#ffb74d',
  top: '#ce93d8',
};

/** The ground and the ink of a tag or a banner. */
export const tones = {
  neutral: {ground: 'neutralTint', ink: 'secondaryText'},
  info: {ground: 'primaryTint', ink: 'primaryText'},
  success: {ground: 'successTint', ink: 'successText'},
  caution: {ground: 'cautionTint', ink: 'cautionText'},
  error: {ground: 'errorTint', ink: 'errorText'},
  alarm: {ground: 'danger', ink: 'onFill'},
} as const satisfies Record<string, {ground: ColourName; ink: ColourName}>;

export type Tone = keyof typeof tones;
