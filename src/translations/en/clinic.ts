export const clinic = {
  title: 'Clinic report',
  description:
    'A PDF of allergies, reactions, doses, food trials and OIT, to send or take to an appointment.',
  period: 'Period',
  periods: {
    threeMonths: 'Last 3 months',
    year: 'Last 12 months',
    all: 'Everything',
    custom: 'Choose dates',
  },
  startDate: 'From',
  endDate: 'To',
  includePhotos: 'Include photos',
  includePhotosHint: 'Up to {{maxCount}}, newest first. The report says if any are left out.',
  share: 'Share {{name}}’s report',
  tooLarge: 'That period has more than {{maxCount}} records of one kind. Choose a shorter one.',
  reversedDates: 'The end date is before the start date.',
};
