/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* A phone draws no focus outline around an input. */
input,
textarea {
  outline: none;
}

/* Dragging an image would start the browser's drag and drop instead of a swipe. */
img {
  pointer-events: none;
}
