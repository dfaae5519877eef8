/** In px. Each name is also a Tailwind spacing: `px-gutter`, `min-h-target`. */
export const sizes = { gutter: 24, target: 48, field: 52, button: 59 };

/** `maxScale` limits enlargement, so that a word that is already large still fits a small phone. */
export const typeScale = {
  display: { size: 44, line: 52, maxScale: 1.1 },
  title: { size: 30, line: 38, maxScale: 1.4 },
  heading: { size: 22, line: 28, maxScale: 1.6 },
  subheading: { size: 16, line: 22, maxScale: 1.15 },
  label: { size: 18, line: 24, maxScale: 2 },
  body: { size: 16, line: 22, maxScale: 2 },
  small: { size: 14, line: 20, maxScale: 2 },
  tab: { size: 12, line: 16, maxScale: 1.15 },
};

export const raised = { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.2)' };
