/*
 * Navigators hide a covered screen with `display: none`, so its lists measure 0 × 0. On a phone,
 * a covered screen keeps its layout.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone has no permanent scroll bar, no outline around a text field and no selectable labels. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

body {
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  user-select: none;
}

.preview-notice {
  max-width: 260px;
  padding: 24px;
  border: 0;
  border-radius: 16px;
  outline: none;
  font:
    16px/1.4 Roboto,
    system-ui,
    sans-serif;
  text-align: center;
}

.preview-notice::backdrop {
  background: rgb(0 0 0 / 60%);
}
