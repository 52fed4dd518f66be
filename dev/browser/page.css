html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no focus ring inside a text field; the app's fields draw their own. */
#root input,
#root textarea {
  outline: none;
}

/* Nor does it keep a strip for scroll bars. */
* {
  scrollbar-width: none;
}
