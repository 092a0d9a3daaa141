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

/*
 * The navigator hides a covered screen with `display: none`. A list on that screen would then
 * measure every row as empty, and draw all of its thousands. As on a phone, it keeps its layout.
 */
[role='main'] [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.drawing {
  flex: none;
  contain: strict;
  pointer-events: none;
}

.drawing svg {
  display: block;
}
