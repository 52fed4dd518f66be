html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

/* The panel is plain HTML, and starts from the same blank as the app's views. */
:where(
  a,
  button,
  dialog,
  div,
  h1,
  h2,
  iframe,
  img,
  input,
  label,
  li,
  main,
  p,
  section,
  select,
  span,
  ul
) {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid;
  background: none;
  color: inherit;
  font: inherit;
  text-decoration: none;
  list-style: none;
}

iframe,
img,
svg {
  display: block;
}

button {
  cursor: pointer;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A tap on a phone leaves no caret, which a browser is slow to move off a covered screen. */
#root > div {
  user-select: none;
}

/* A phone draws no focus ring inside a text field; the app's fields draw their own. */
#root input,
#root textarea {
  outline: none;
}

/* On a phone, a paragraph field grows with its text. */
#root textarea {
  field-sizing: content;
}

/* A phone does not keep a strip for scroll bars. */
* {
  scrollbar-width: none;
}

/* A frame has no notch of its own, so the app is told of the one that is drawn over it. */
.framed [style*='safe-area-inset-top'] {
  padding: 47px 0 24px !important;
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: theme('colors.page');
}

/* A covered screen keeps its size, as on a phone. At no height, every row of a list would "fit". */
#root div[style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
