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

/* A phone lays out only what changed; this lets the browser do the same. */
main,
input {
  contain: strict;
}

/* As a flex container, a scroller has all its content laid out twice for any change. */
[data-testid='scroller'] {
  display: block !important;
}

/* A phone also keeps the layout of a screen that lies under another. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* What a phone keeps unseen is out of reach of a browser's Tab key and search too. */
[data-testid='room'] {
  contain: content;
  contain-intrinsic-size: auto 0;
  overflow-clip-margin: 16px;
}
[data-testid='room'][aria-hidden='true'][style='opacity: 0;'] {
  content-visibility: hidden;
}

/* As on a phone, text neither gives way in a row nor holds room for its longest word. */
:where([dir='auto']) {
  min-width: 0;
  max-width: 100%;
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
input,
textarea {
  outline-offset: -2px;
}
