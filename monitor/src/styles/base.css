@font-face {
  font-family: Inter;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
  font-display: swap;
}
@font-face {
  font-family: Ionicons;
  src: url('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
  font-display: block;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--ink);
  font:
    0.9375rem/1.45 Inter,
    sans-serif;
  overflow-wrap: break-word;
}
h1 {
  font-size: 1.875rem;
  line-height: 1.25;
}
h2 {
  font-size: 1.125rem;
}
small {
  display: block;
  color: var(--quiet);
  font-size: 0.8125rem;
  font-weight: 400;
}
a,
.accent {
  color: var(--accent);
}
button,
input,
select {
  font: inherit;
  color: inherit;
}
button {
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
time,
.unbroken,
.code {
  white-space: nowrap;
}
.quiet {
  color: var(--quiet);
}
.icon::before {
  content: attr(data-glyph);
  display: block;
  font: 1.2em/1 Ionicons;
}
