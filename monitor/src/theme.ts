// The app's own colours, as CSS variables that follow the system's dark mode.
import { useSyncExternalStore } from 'react';
import { palettes, type Palette } from '../../frontend/constants/colors';

const darkMode = matchMedia('(prefers-color-scheme: dark)');

/** One for each clinic in a chart. They stay apart for most who are colour-blind. */
const SERIES = {
  light: ['#006BE6', '#D95F02', '#00897B', '#8E44AD', '#B8860B', '#C2185B', '#546E7A', '#4E342E'],
  dark: ['#66AEFF', '#FFA05C', '#4DD0C0', '#CE93F0', '#FFCE3D', '#FF8FB8', '#B0BEC5', '#BCAAA4'],
};

const mode = (): 'light' | 'dark' => (darkMode.matches ? 'dark' : 'light');

function onModeChange(listener: () => void): () => void {
  darkMode.addEventListener('change', listener);
  return () => darkMode.removeEventListener('change', listener);
}

export function applyTheme(): void {
  const apply = (): void => {
    for (const [name, color] of Object.entries(palettes[mode()]))
      document.documentElement.style.setProperty(`--${name}`, color);
  };
  apply();
  onModeChange(apply);
}

export interface Theme {
  readonly palette: Palette;
  readonly seriesColor: (index: number) => string;
}

const themeOf = (name: 'light' | 'dark'): Theme => ({
  palette: palettes[name],
  seriesColor: (index) => SERIES[name][index % SERIES[name].length] ?? palettes[name].accent,
});
const THEMES = { light: themeOf('light'), dark: themeOf('dark') };

export const useTheme = (): Theme => THEMES[useSyncExternalStore(onModeChange, mode)];
