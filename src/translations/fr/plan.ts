/** "Not recorded" is never "non indiqué", which a clinician reads as "should not be given". */
export const plan = {
  drugs: {
    international: 'adrénaline',
    northAmerica: 'épinéphrine (adrénaline)',
  },
  sections: {
    severeSteps: 'Un seul signe grave suffit',
    mildSteps: 'Signes légers',
    fpiesSevere: 'SEIPA (FPIES)\u00a0: un seul signe grave suffit',
    fpiesMild: 'SEIPA (FPIES)\u00a0: signes plus légers',
    delayed: 'Allergie retardée',
    digestive: 'Maladie cœliaque ou intolérance',
    suddenSigns: 'Gêne respiratoire, gonflement ou perte de connaissance',
    customSteps: 'Étapes rédigées par un parent',
  },
  signs: {
    international: {
      severeSteps: [
        {
          label: 'Voies aériennes',
          text: 'toux persistante, voix ou pleurs rauques, difficulté à avaler, langue gonflée',
        },
        { label: 'Respiration', text: 'difficile, bruyante ou sifflante' },
        {
          label: 'Conscience',
          text: 'vertiges, pâleur, corps mou, somnolence soudaine, perte de connaissance',
        },
      ],
      mildSteps: [
        { label: 'Visage', text: 'lèvres, visage ou yeux gonflés, picotements dans la bouche' },
        { label: 'Peau', text: 'urticaire' },
        { label: 'Ventre', text: 'douleur ou vomissements' },
        { label: 'Comportement', text: 'un changement soudain' },
      ],
    },
    northAmerica: {
      severeSteps: [
        { label: 'Poumons', text: 'essoufflement, sifflements, toux répétée' },
        { label: 'Cœur', text: 'teint pâle ou bleu, malaise, pouls faible' },
        { label: 'Gorge', text: 'serrée ou voix rauque, difficulté à avaler' },
        { label: 'Bouche', text: 'fort gonflement de la langue ou des lèvres' },
        { label: 'Peau', text: 'urticaire étendue' },
        { label: 'Ventre', text: 'vomissements répétés, forte diarrhée' },
        { label: 'État mental', text: 'angoisse ou confusion' },
        { label: 'Ou des signes légers', text: 'dans deux parties du corps' },
      ],
      mildSteps: [
        { label: 'Une seule partie du corps.', text: 'À partir de deux, c’est grave.' },
        { label: 'Nez', text: 'qui démange ou coule, éternuements' },
        { label: 'Bouche', text: 'démangeaisons' },
        { label: 'Peau', text: 'quelques plaques d’urticaire' },
        { label: 'Ventre', text: 'légère nausée' },
      ],
    },
  },
  kindSigns: {
    fpiesSevere: [
      { label: 'Vomissements', text: 'trois ou plus, 1 à 4 heures après avoir mangé' },
      { label: 'Aspect', text: 'pâleur, corps mou, peau froide ou forte somnolence' },
      { label: 'Ou l’aliment a été mangé', text: 'alors qu’il a déjà causé une réaction grave' },
    ],
    fpiesMild: [{ label: 'Vomissements', text: 'un ou deux, et l’enfant reste bien éveillé' }],
    delayed: [{ label: 'Troubles digestifs ou eczéma', text: '2 à 72 heures après avoir mangé' }],
    digestive: [{ label: 'Ventre', text: 'douleur, diarrhée ou vomissements' }],
  },
  avoidLabel: 'À éviter',
  causeLabel: 'Cause',
  steps: {
    position: 'Allongez {{name}} sur le dos, jambes surélevées',
    adrenaline: 'Administrez {{device}} maintenant',
    emergencyCall: 'Appelez le {{number}} et dites «\u00a0anaphylaxie\u00a0»',
    secondDose:
      'Pas d’amélioration après 5 minutes, ou retour des symptômes\u00a0? Administrez {{secondDevice}}',
    cpr: 'Ne réagit pas et ne respire pas normalement\u00a0? Commencez la réanimation (RCP)',
    hospital: 'Restez avec {{name}} et appelez ses parents',
    stay: 'Restez avec {{name}}',
    findAdrenaline: 'Trouvez l’{{drug}}',
    antihistamine: 'Donnez l’antihistaminique prescrit',
    parentCall: 'Appelez un de ses parents',
    watch: 'Surveillez l’apparition de signes graves',
    fpiesCall:
      'Appelez le {{number}}, demandez une ambulance et dites «\u00a0SEIPA, entérocolite allergique\u00a0»',
    ambulanceCall: 'Appelez le {{number}} et demandez une ambulance',
    clearFluids: 'Donnez du lait maternel ou des liquides clairs',
    stopFood: 'Arrêtez l’aliment et donnez à boire',
    rest: 'Laissez {{name}} aller aux toilettes, boire et se reposer',
    delayedDoctor: 'Sang dans les selles ou déshydratation\u00a0? Consultez un médecin',
    digestiveDoctor: 'Déshydratation ou vomissements persistants\u00a0? Consultez un médecin',
  },
  notes: {
    position:
      'L’enfant ne doit ni se lever ni marcher. Position assise si la respiration est difficile. Sur le côté en cas de vomissements ou d’inconscience. Si c’est un bébé, tenez-le à l’horizontale.',
    adrenaline:
      'Administrez-la même en cas de doute. Suivez les instructions du dispositif. Notez l’heure.',
    hospital: 'L’hôpital est nécessaire même si l’enfant va mieux.',
    fpiesCall: 'Un médicament prescrit ne doit jamais retarder l’appel.',
  },
  devices: {
    autoInjector: {
      first: 'l’auto-injecteur d’{{drug}}',
      second: 'un deuxième auto-injecteur',
    },
    nasalSpray: {
      first: 'le spray nasal d’{{drug}}',
      second: 'un deuxième spray nasal',
    },
    generic: {
      first: 'l’{{drug}}',
      second: 'une deuxième dose',
    },
  },
  details: {
    injectionSite: 'Injectez dans la face externe de la cuisse.',
    noDevice: 'Aucun dispositif n’est renseigné. Utilisez-en un si vous en avez un.',
    allDevicesUsed:
      'Tous les dispositifs sont notés comme utilisés. Utilisez-en un autre si vous en avez un.',
    noAntihistamine: 'Aucun antihistaminique n’est renseigné.',
    notLoaded: 'La liste des médicaments n’est pas chargée. Suivez l’étiquette.',
    noDose: 'Dose non renseignée',
    doseSeparator: ' ou ',
    disputedDose: '{{doses}} (les données diffèrent\u00a0: suivez l’étiquette)',
    otherWording: 'Autre version\u00a0: {{text}}',
    disputedText: 'Il existe deux versions. Vérifiez auprès d’un parent\u00a0:',
    expired: 'Périmé',
    expiredDevice: 'Périmé\u00a0: utilisez-le si vous n’en avez pas d’autre sous la main',
    number: 'Numéro d’urgence\u00a0: {{number}}',
    location: 'Dites où vous êtes maintenant.',
    locationWithAddress:
      'Dites où vous êtes maintenant. Au domicile de l’enfant\u00a0: {{address}}',
  },
  drawings: {
    lyingFlat: 'À plat',
    sitting: 'Respire mal\u00a0: assis',
    onSide: 'Vomit\u00a0: sur le côté',
    noStanding: 'Pas debout',
    outerThigh: 'Extérieur de la cuisse',
  },
  warnings: {
    antihistamine: 'L’antihistaminique ne traite pas l’anaphylaxie.',
    inhaler:
      'Gêne respiratoire soudaine\u00a0? Administrez l’{{drug}} avant l’inhalateur, avec ou sans éruption.',
    fpies: 'L’antihistaminique et l’{{drug}} ne traitent pas le SEIPA.',
    unsure: 'En cas de doute, administrez l’{{drug}}.',
  },
  doctorInstructions: 'Autres consignes du médecin',
  kinds: {
    immediate: 'Allergie',
    delayed: 'Allergie retardée',
    fpies: 'SEIPA',
    coeliac: 'Maladie cœliaque',
    intolerance: 'Intolérance',
  },
  severities: {
    mild: 'forme légère',
    moderate: 'forme modérée',
    severe: 'forme sévère',
    anaphylaxisRisk: 'risque d’anaphylaxie',
  },
  unconfirmed: 'à confirmer',
  age: {
    months_zero: 'Moins d’un mois',
    months_one: '1 mois',
    months_other: '{{count}} mois',
    years: '{{count}} ans',
  },
  document: {
    title: 'Plan d’urgence en cas d’allergie',
    born: 'Naissance',
    noBirthDate: 'Date de naissance non renseignée',
    asthma: 'Asthme',
    noAllergies: 'Aucune allergie renseignée',
    incomplete: 'La liste des allergies est peut-être incomplète.',
    unreadable: 'Il manque peut-être des étapes, des médicaments ou des contacts.',
    medicines: 'Médicaments',
    contacts: 'Contacts',
    expiry: 'Péremption',
    noMedicines: 'Aucun médicament n’est renseigné.',
    noContacts: 'Aucun contact n’est renseigné.',
    customText: 'Rédigé par un parent, non traduit',
    reviewDate: 'Date de révision',
    prescriber: 'Prescripteur',
    parentSignature: 'Signature d’un parent et date',
    clinicianSignature: 'Signature du médecin et date',
    footer:
      'Préparé par un parent avec Pipkin le {{date}}. À titre indicatif\u00a0: à vérifier avec le médecin de l’enfant.',
  },
};
