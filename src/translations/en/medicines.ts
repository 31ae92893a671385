export const medicines = {
  statuses: {
    used: 'Used {{date}}',
    expired: 'Expired {{date}}',
    expiring: 'Expires {{timeToExpiry}}',
    inDate: 'Expires {{date}}',
    noExpiry: 'No expiry date recorded',
  },
  timeToExpiry_zero: 'today',
  timeToExpiry_one: 'tomorrow',
  timeToExpiry_other: 'in {{count}} days',
  errors: {
    amountWithoutNumber: 'Write the amount with a number, such as 2.5 ml or 2 puffs.',
    amountNotPositive: 'The amount must be more than zero.',
  },
};
