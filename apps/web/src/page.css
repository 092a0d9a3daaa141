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

/* A light ring and a dark one show on any fill. They lie inside the control, where nothing clips them. */
:focus-visible:not(input, textarea, [tabindex='-1']) {
  outline: 4px solid CanvasText;
  outline-offset: -4px;
  box-shadow: inset 0 0 0 6px Canvas;
}

/* A panel holds the focus only so that Tab goes on from there. */
[tabindex='-1']:focus {
  outline: none;
}

/*
 * The navigator hides a covered screen with `display: none`. A list on that screen would then
 * measure every row as empty, and draw all of its thousands. As on a phone, it keeps its layout.
 */
[role='main'] [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  /* Spares the browser from restyling and painting it, now and when it is uncovered. */
  content-visibility: hidden;
}

.drawing {
  flex: none;
  contain: strict;
  pointer-events: none;
}

.drawing svg {
  display: block;
}
