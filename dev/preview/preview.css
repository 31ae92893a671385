/* A multiline input grows with its text on a phone, but not by default in a browser. */
textarea {
  field-sizing: content;
}

/* Text can be narrower than its longest word on a phone, but not by default in a browser. */
:root [dir='auto'] {
  overflow-wrap: anywhere;
}

/* In a row, text shrinks on a phone only if its style says so. */
:where([dir='auto']:not(input, textarea)) {
  flex-shrink: 0;
}

/* fontScale.ts sets the class and the variables. */
.scaled-text :is([dir], [dir] span) {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

/* A double tap does not select a control's label on a phone. */
[role='button'],
[role='checkbox'],
[role='radio'] {
  user-select: none;
}
