const light = {
  ground: '#f8f5f2',
  card: '#ffffff',
  line: '#e2e2e2',
  /** Edges of controls, which need more contrast than dividers. */
  outline: '#858ca0',
  text: '#3d405b',
  muted: '#5f6880',
  accent: '#2f5fd0',
  onAccent: '#ffffff',
  good: '#0b7350',
  caution: '#8a5a00',
  bad: '#b93838',
  mutedTint: '#eeeff3',
  accentTint: '#e8eefb',
  goodTint: '#e2f3ec',
  cautionTint: '#fbf0d9',
  badTint: '#fbeaea',
  shadow: '#3d405b14',
  scrim: '#00000080',
} as const;

export type Palette = Record<keyof typeof light, `#${string}`>;

const dark: Palette = {
  ground: '#0f1117',
  card: '#181b24',
  line: '#2a2d36',
  outline: '#656c7e',
  text: '#f8f9fa',
  muted: '#b0b7c3',
  accent: '#6ea8fe',
  onAccent: '#0f1117',
  good: '#3ddc97',
  caution: '#f4c04e',
  bad: '#ef5350',
  mutedTint: '#262a35',
  accentTint: '#1c2942',
  goodTint: '#15302a',
  cautionTint: '#332c1b',
  badTint: '#2a171a',
  shadow: '#00000050',
  scrim: '#000000b3',
};

export const palettes: Record<'light' | 'dark', Palette> = { light, dark };

/** Colours that have a tint to stand on. */
export type Tone = 'muted' | 'accent' | 'good' | 'caution' | 'bad';
