/* A phone sizes a multiline input to its text. */
textarea {
  field-sizing: content;
}
