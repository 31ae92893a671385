/* A multiline input grows with its text on a phone, but not by default in a browser. */
textarea {
  field-sizing: content;
}

/* A flex item can be narrower than its longest word on a phone, but not by default in a browser. */
[role='heading'] {
  min-width: 0;
}

/* A double tap does not select a control's label on a phone. */
[role='button'],
[role='checkbox'],
[role='radio'] {
  user-select: none;
}
