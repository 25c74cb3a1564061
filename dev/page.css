@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.otf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.otf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.otf');
}
@font-face {
  font-family: MPLUS1-Regular;
  src: url('../assets/fonts/MPLUS1-Regular.otf');
}
@font-face {
  font-family: MPLUS1-Bold;
  src: url('../assets/fonts/MPLUS1-Bold.otf');
}

/* A phone falls back on its own fonts for a Japanese name; a desktop may have none. */
@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/MPLUS1-Regular.otf');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/MPLUS1-Bold.otf');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/MPLUS1-Bold.otf');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

html {
  height: 100%;
  background: #dfe5e9;
  color-scheme: light dark;
}

/* Containment keeps sheets, which are position: fixed, inside the phone's width. */
body {
  max-width: 430px;
  height: 100%;
  margin: 0 auto;
  overflow: hidden;
  background: #3fb9f2;
  contain: strict;
}

/* A low window is a phone on its side. */
@media (max-height: 430px) {
  body {
    max-width: none;
  }
}

/* As on a phone, text and icons neither give way in a row nor hold room for a long word. */
:where([dir='auto']:not(input)) {
  min-width: 0;
  max-width: 100%;
  flex-shrink: 0;
}
svg {
  flex-shrink: 0;
}

#root {
  display: flex;
  height: 100%;
}

* {
  scrollbar-width: none;
  font-synthesis: none;
}

/* A phone draws no ring; the field's own border shows the focus. */
input,
textarea {
  outline: none;
}
