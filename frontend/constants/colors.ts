// Each name is a Tailwind colour (`bg-card`, `border-line`) that follows the system's dark mode.
const light = {
  page: '#F9F9F9',
  card: '#FFFFFF',
  ink: '#111111',
  quiet: '#666666',
  line: '#ECECEC',
  outline: '#8F8F8F',
  primary: '#006BE6',
  destructive: '#DB002E',
  inverse: '#FFFFFF',
  accent: '#0065DB',
  success: '#04722A',
  warning: '#7D5800',
  error: '#C7002A',
  'accent-soft': '#E7F2FF',
  'success-soft': '#E2F9E8',
  'warning-soft': '#FFF4D1',
  'error-soft': '#FFEBEF',
  scrim: '#00000080',
  // The camera's picture is the same in both modes, and so is what is drawn over it.
  night: '#111111',
  go: '#05F140',
  caution: '#FFC107',
  stop: '#FF0035',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  ...light,
  page: '#0E1116',
  card: '#1B2028',
  ink: '#F4F6F8',
  quiet: '#A9B1BC',
  line: '#2D343F',
  outline: '#737D8A',
  primary: '#0B63CE',
  destructive: '#C9092F',
  accent: '#66AEFF',
  success: '#55DD80',
  warning: '#FFCE3D',
  error: '#FF8599',
  'accent-soft': '#11294A',
  'success-soft': '#10301C',
  'warning-soft': '#372C09',
  'error-soft': '#40151E',
  scrim: '#000000B3',
};

export const palettes = { light, dark };
