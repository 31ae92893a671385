export const onboarding = {
  tagline: 'Cook, shop and plan around your child’s food allergies.',
  privacy: 'No account, no ads, no tracking.',
  syncOn: 'Your children’s health records and photos will be copied to your own {{provider}}.',
  syncOff: 'Pipkin will upload nothing. You can turn sync on later in Settings.',
  accept: 'I understand',
};

export const disclaimer = {
  guidance: {
    title: 'Guidance and records only',
    description: 'Pipkin is not a medical device. Always read the label yourself.',
  },
  doctor: {
    title: 'Consult your doctor',
    description: 'They decide on diagnosis, doses and new foods.',
  },
  emergency: {
    title: 'In an emergency',
    description: 'Call emergency services straight away.',
  },
};
