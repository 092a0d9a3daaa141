@import '@fontsource/inter/400.css';
@import '@fontsource/inter/500.css';
@import '@fontsource/inter/700.css';
@import './scripts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  /* A stray swipe must not reload the page or leave it. */
  overscroll-behavior: none;
}

body {
  touch-action: manipulation;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
}

#root {
  display: flex;
}

.drawing {
  flex: none;
  contain: strict;
  pointer-events: none;
}

.drawing svg {
  display: block;
}
