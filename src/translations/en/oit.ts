export const oit = {};
