@font-face {
  font-family: Sora-Regular;
  src: url('../src/assets/fonts/Sora-Regular.ttf');
}
@font-face {
  font-family: Sora-Medium;
  src: url('../src/assets/fonts/Sora-Medium.ttf');
}
@font-face {
  font-family: Sora-SemiBold;
  src: url('../src/assets/fonts/Sora-SemiBold.ttf');
}
@font-face {
  font-family: AmiriQuran-Regular;
  src: url('../src/assets/fonts/AmiriQuran-Regular.ttf');
}
@font-face {
  font-family: Honorific;
  src: url('../src/assets/fonts/AmiriQuran-Regular.ttf');
  unicode-range: U+FDFA;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: #12301a;
  text-rendering: geometricPrecision;
  -webkit-tap-highlight-color: transparent;
}

/* A tap would otherwise place a caret, which the browser seeks through every hidden screen. */
[data-touch] {
  user-select: none;
}

/* The same fade as in src/components/Touch.tsx. touches.ts sets the mark. */
[data-pressed]:not([aria-disabled='true']) {
  opacity: 0.72;
}

/* The width matches `size.column` in src/theme/metrics.ts. */
#root {
  display: flex;
  height: 100%;
  max-width: 440px;
  margin: 0 auto;
  overflow: hidden;
  background: light-dark(#ffffff, #0f1711);
  color-scheme: light dark;
}

* {
  scrollbar-width: none;
}

button,
input,
textarea {
  text-rendering: inherit;
}

/*
 * In a browser, React Navigation throws away the layout of the stack's hidden screens. These keep
 * it and skip the painting. A rule for such a screen's children would restyle all of them at each switch.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  z-index: -1;
  content-visibility: hidden;
}
#root [style*='display:'] {
  contain: strict;
}
