import { getPitchClass } from '../domain/music/pitch';

export const colors = {
  background: '#12101A',
  naveLight: '#332B55',
  naveMiddle: '#1A162B',
  naveDark: '#100E18',
  naveArch: '#8E86C8',
  card: '#1B1826',
  cardBorder: '#2E2A3E',
  control: '#262234',
  controlBorder: '#3A344C',
  inactive: '#4A4559',
  display: '#0E0C16',
  primary: '#F8F1E4',
  secondary: '#B9B0C6',
  accent: '#F0BE5A',
  accentLight: '#FFE3A0',
  accentSurface: '#3A2F27',
  onAccent: '#261A05',
  brass: '#B48A3E',
  danger: '#FF5A5F',
  dangerText: '#FF8A8E',
  dangerSurface: '#4A1820',
  walnut: '#6B3F22',
  recess: '#24130A',
  onWood: '#EBD9BC',
  felt: '#9C2733',
  keybed: '#0B0808',
  whiteKey: '#FBF5E6',
  whiteKeyShade: '#DDD0B6',
  blackKey: '#191412',
  blackKeyLight: '#3A302C',
  bubble: '#FFF9EC',
  onBubble: '#2A1F17',
  onBubbleCaption: '#8A5A10',
  white: '#FFFFFF',
  black: '#000000',
} as const;

export const fonts = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const MIN_FONT_SIZE = 12;

const NOTE_COLORS = [
  '#FF5D62',
  '#FF7D4D',
  '#FF9F3D',
  '#FFC23D',
  '#F7E04A',
  '#7FDB63',
  '#3FD4A0',
  '#38CDE0',
  '#4BA5FF',
  '#7C8BFF',
  '#B27BFF',
  '#F573D0',
];

export const LAYER_COLORS = ['#F0BE5A', '#38CDE0', '#F573D0', '#7FDB63'];

/** `semitones` is a MIDI number, a key index or a pitch class. */
export function getNoteColor(semitones: number): string {
  return NOTE_COLORS[getPitchClass(semitones)] ?? colors.primary;
}

/** `color` is "#RRGGBB" and `opacity` is in 0..1. */
export function applyOpacity(color: string, opacity: number): string {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}
