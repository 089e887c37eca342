@font-face {
  font-family: MaterialDesignIcons;
  src: url('icon-font.woff2?inline');
  font-display: block;
}

html {
  height: 100%;
  background: light-dark(#e2e8f0, #020617);
  color-scheme: light dark;
}

/* A phone-wide column. Containment keeps sheets and dialogs, which are fixed, inside it. */
body {
  max-width: 480px;
  height: 100%;
  margin: 0 auto;
  contain: strict;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  background: light-dark(#f8fafc, #0f172a);
}

/* A covered screen keeps its size, as on a phone. At zero, a list would lose its place. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

* {
  scrollbar-width: thin;
  /* Anchored to its footer, a list would leap over every page that it loads. */
  overflow-anchor: none;
}

/* The box around a text field shows its focus. */
input:not([type='range'], [type='date'], [type='checkbox']),
textarea {
  outline: none;
}
