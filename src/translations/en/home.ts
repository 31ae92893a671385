export const home = {
  editChild: 'Edit {{name}}',
  noAllergiesHint: 'Add them to check recipes and labels.',
  more: '{{count}} more',
};
