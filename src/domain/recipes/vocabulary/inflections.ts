type Replacement = [pattern: RegExp, replacement: string];

/** Applied in order to a singular noun. */
export const PLURAL_REPLACEMENTS: Replacement[] = [
  [/(?<=[^aeiou])y$/, 'ie'],
  [/(?<=[^f])f$/, 've'],
  [/(?:to|ch|sh|lli)$/, '$&e'],
  [/(?<!s)$/, 's'],
];

/** Applied in order to a plural noun. */
export const SINGULAR_REPLACEMENTS: Replacement[] = [
  [/(?<=rr)ies$/, 'y'],
  [/(?<=[al])ves$/, 'f'],
  [/(?<=to|ch|sh|lli)es$|(?<!s)s$/, ''],
];
