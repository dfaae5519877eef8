/** What a state means, as a text colour, a background and an icon. */
export const tones = {
  neutral: { color: 'quiet', background: 'bg-line', icon: 'ellipse-outline' },
  info: { color: 'accent', background: 'bg-accent-soft', icon: 'information-circle' },
  success: { color: 'success', background: 'bg-success-soft', icon: 'checkmark-circle' },
  warning: { color: 'warning', background: 'bg-warning-soft', icon: 'warning' },
  error: { color: 'error', background: 'bg-error-soft', icon: 'alert-circle' },
} as const;

export type Tone = keyof typeof tones;
