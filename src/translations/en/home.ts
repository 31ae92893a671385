export const home = {
  editChild: 'Edit {{name}}',
  more: '{{count}} more',
};
