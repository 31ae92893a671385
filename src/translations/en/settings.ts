export const settings = {
  appearance: 'Appearance',
  appearances: { system: 'Match phone', light: 'Light', dark: 'Dark' },
  reference: 'Allergies and emergencies',
  commonAllergens: 'Common allergens',
  commonAllergensHint: 'Other names, and where they hide',
  commonAllergensIntro: 'The 14 allergens that food labels in the UK and EU must name.',
  otherNames: 'Other names and forms',
  hiddenSources: 'Where it can hide',
  referenceNote: 'These are examples, not a full list. Always read the label.',
  about: 'About Pipkin',
  privacyPolicy: 'Privacy policy',
  privacyHint: 'Your records stay yours',
  credits: {
    title: 'Sources and credits',
    hint: 'The emergency plan, data and software',
    sections: {
      plan: {
        title: 'The emergency plan',
        description:
          'The starting plan is in Pipkin’s own words. It draws on parts of the action plans that these groups publish, some in older editions. None of them has reviewed or endorsed it, and parts of the sections for other kinds of reaction follow no published plan. A plan from your child’s doctor always comes first.',
      },
      data: {
        title: 'Data',
        description: 'The food lists and substitutes are Pipkin’s own. These come from others.',
      },
      design: {
        title: 'Pictures and type',
        description: 'The other drawings are Pipkin’s own.',
      },
    },
    items: {
      aap: { title: 'AAP', description: 'American Academy of Pediatrics' },
      fare: { title: 'FARE', description: 'Food Allergy Research & Education' },
      foodAllergyCanada: { title: 'Food Allergy Canada', description: 'A Canadian charity' },
      bsaci: { title: 'BSACI', description: 'British Society for Allergy & Clinical Immunology' },
      ascia: {
        title: 'ASCIA',
        description: 'Australasian Society of Clinical Immunology and Allergy',
      },
      products: {
        title: 'Open Food Facts',
        description:
          'Scan results that name it use its contributors’ labels (Open Database License) and pictures (CC BY-SA).',
      },
      emergencyNumbers: {
        title: 'Emergency numbers',
        description: 'Checked against the Android Open Source Project’s list (Apache License 2.0)',
      },
      phoneFormats: {
        title: 'Phone number formats',
        description: 'Google’s libphonenumber (Apache License 2.0)',
      },
      pictures: { title: 'Fluent Emoji', description: '© Microsoft Corporation (MIT License)' },
      icons: { title: 'Material Design Icons', description: 'Pictogrammers (Apache License 2.0)' },
      headingFont: {
        title: 'Lora',
        description: '© The Lora Project Authors (SIL Open Font License)',
      },
      bodyFont: {
        title: 'Figtree',
        description: '© The Figtree Project Authors (SIL Open Font License)',
      },
    },
    software: 'Software',
  },
  licenses: {
    title: 'Software licences',
    hint: 'The libraries that Pipkin is built with',
    license: 'Licence',
    search: 'Search software',
    noResults: 'No software matches',
    noResultsHint: 'Try part of its name.',
  },
  version: 'Pipkin {{version}}',
  saveFailed: 'That choice couldn’t be saved, so it lasts only until Pipkin closes.',
};
