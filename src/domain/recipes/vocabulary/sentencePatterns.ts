export const SENTENCE_END_PATTERN = /[.;:!?](?: |$)/;

/** The text between two foods of one list. */
export const LIST_GAP_PATTERN = /^(?: \w+)?(?:,|,? (?:and|or)) $/;

/** The end of a title, from where it no longer names the dish itself. */
export const ACCOMPANIMENT_PATTERN = / (?:with|and|recipe|&|\().*/;

/** Unlike `SENTENCE_END_PATTERN`, leaves a label such as "For the glaze:" in its sentence. */
export const SENTENCE_BREAK_PATTERN = /[.;!] /;

/** Captures the separator and the word. */
export const NEXT_WORD_PATTERN = /^([-/ ])([a-z]+)/i;

/** The text between the foods of "butter or margarine". */
export const PAIR_GAP_PATTERN = /^(?: or | and |\/)$/;

/** Ends with the first letter of a sentence. */
export const SENTENCE_START_PATTERN = /(?:^|[.!] )[A-Z]$/;

export const CAPITALIZED_PATTERN = /^[A-Z]/;

export const TRAILING_ADVERB_PATTERN = /\b\w+ly $/;

export const TRAILING_ARTICLE_PATTERN = /\bthe $/;

/** The word before a clause, which is empty at the start of a sentence. */
export const CLAUSE_OPENER_PATTERN = /^(?:|then|and)$/;

export const INDEFINITE_ARTICLE_PATTERN = /^an?$/i;

/** The summary before a step's own sentence: "Whisk the eggs: In a dish…". */
export const STEP_LABEL_PATTERN = /^[^.:]{1,50}: (?=[A-Z])/;
