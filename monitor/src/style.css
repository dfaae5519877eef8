/* The colours are set by theme.ts. */
@import './styles/base.css';
@import './styles/frame.css';
@import './styles/parts.css';
@import './styles/pages.css';
