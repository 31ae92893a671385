/* A multiline input grows with its text on a phone, but not by default in a browser. */
textarea {
  field-sizing: content;
}
