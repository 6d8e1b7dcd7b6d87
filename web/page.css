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
  text-rendering: geometricPrecision;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  height: 100%;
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
