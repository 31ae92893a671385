export const home = {
  editChild: 'Edit {{name}}',
  noAllergiesHint: 'Add them to check recipes and labels.',
  add: 'Add',
  more: '{{count}} more',
};
