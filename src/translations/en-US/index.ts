import type { en } from '../en';

/** The dotted path of each string in `T`. */
type StringPath<T> = {
  [Key in T extends unknown[] ? number & keyof T : string & keyof T]: T[Key] extends string
    ? `${Key}`
    : `${Key}.${StringPath<T[Key]>}`;
} extends infer Paths
  ? Paths[keyof Paths] & string
  : never;

/**
 * The strings that differ in US English. The keys are flat because, with `returnObjects`, a nested
 * partial list would replace the whole list of the base translation.
 */
export const usOverrides: Partial<Record<StringPath<typeof en>, string>> = {
  'allergens.molluscs': 'Mollusks',
  'allergens.sulphites': 'Sulfites',

  'allergies.members.molluscs': 'Which mollusks?',
  'allergies.unknownFoodHint':
    'Check the spelling. We’ll look for those exact words, so other names for it will be missed. Store-bought swaps won’t be offered.',
  'allergies.kinds.coeliac': 'Celiac disease',
  'allergies.kindNouns.coeliac': 'celiac disease',

  'chefCard.headlines.coeliac': '{{name}} has celiac disease',
  'chefCard.foods.molluscs': 'Mollusks',
  'chefCard.foods.sulphites': 'Sulfites',
  'chefCard.foods.gelatine': 'Gelatin',
  'chefCard.foods.prawn': 'Shrimp',
  'chefCard.examples.peanut': 'also peanut oil, satay',
  'chefCard.examples.celery': 'also celery root, stock',
  'chefCard.examples.crustaceans': 'such as shrimp, crab, lobster',

  'clinic.tests.empty':
    'Copy skin prick, blood test and food challenge results from the clinic’s paperwork.',
  'clinic.medicineExpiry': 'Expiration {{date}}',

  'diary.bodyAreas.circulation': 'Color and alertness',
  'diary.symptoms.nausea': 'Nausea',
  'diary.symptoms.diarrhoea': 'Diarrhea',
  'diary.symptoms.behaviourChange': 'Change in behavior',
  'diary.doses.hint': 'Each one goes in the dose log right away.',

  'disclaimer.emergency.description': 'Call emergency services right away.',

  'emergency.failureAdvice': 'Severe reaction? Give {{drug}} if it is on hand, then call.',
  'emergency.medicines.replaceDeviceHint': 'Once you have the new one, enter its expiration date.',
  'emergency.call.person': 'Call {{name}}',
  'emergency.contacts.roleHint': 'Such as Mom, Grandpa or the allergy clinic.',
  'emergency.editor.homeAddressHint':
    'Shown on the emergency call step, for a caregiver to read aloud.',

  'handover.fields.carerNotesHint': 'Your own house rules, or anything else for a caregiver.',
  'handover.suggestionConflict.description':
    'Change the list, or the sheet will tell the caregiver to ask you first.',
  'handover.hiddenNames.milk':
    'butter, cheese, cream, yogurt, whey, casein, ghee, chocolate, ice cream, cake, cookies',
  'handover.hiddenNames.gluten':
    'wheat, barley, rye, spelt, bread, pasta, cake, cookies, sausages, soy sauce',
  'handover.sheet.title': 'Caregiver sheet',
  'handover.sheet.childTitle': '{{name}}’s caregiver sheet',
  'handover.sheet.share': 'Share caregiver sheet',
  'handover.sheet.houseRules.1':
    'Wash hands with soap and water. Sanitizer does not remove allergens.',
  'handover.party.hint':
    'The “may contain” rule and the foods to offer come from the caregiver sheet. You can change the words in the app that you send it with.',
  'handover.party.labels': 'Please check labels, and keep the packages if you can.',
  'handover.party.unknownDevice':
    'For trouble breathing, a swollen tongue or collapse, give {{drug}} if it is on hand and call {{number}}, then call us.',
  'handover.party.fpies':
    'Also call {{number}} for vomiting three or more times, or if {{name}} is pale, floppy, cold or very sleepy.',

  'home.setup.dismiss': 'Hide setup tips',

  'medicines.empty.description':
    'Add each auto-injector and package, and we’ll warn you before it expires.',
  'medicines.statuses.noExpiry': 'No expiration date recorded',
  'medicines.advice.adrenaline.expired':
    'Get a replacement as soon as you can. In an emergency, use it if no unexpired one is on hand.',
  'medicines.advice.other.noExpiry':
    'Add the date from the package, so that we can warn you in time.',
  'medicines.fields.kindHint': 'Add each device or package on its own, as each has its own date.',
  'medicines.fields.expiry': 'Expiration',
  'medicines.fields.expiryMonth': 'Expiration month',
  'medicines.fields.expiryMonthHint': 'As on the package, such as 03/2028 or MAR 28.',
  'medicines.fields.expiryDate': 'Expiration date',
  'medicines.fields.futureExpiry': 'Good until the end of {{date}}.',
  'medicines.details.expiryReminder': 'Expiration reminder',
  'medicines.details.addExpiry': 'Add expiration date',
  'medicines.banners.noExpiry': '{{name}} has no expiration date recorded',
  'medicines.doseLog.nightDose': 'nighttime dose {{dose}}',
  'medicines.doseLog.adrenalineDescription':
    '{{name}} needs hospital care even if they seem better.',

  'oit.plan.notice': 'Copy this from the clinic’s prescription. Pipkin never calculates a dose.',
  'oit.prescription.conflictHint':
    'Check the clinic’s paperwork before the next dose, then tap to choose.',

  'products.packChecked': 'Package checked {{date}}',
  'products.packNeverChecked': 'Package never checked',
  'products.markChecked': 'I’ve read the package today',
  'products.markedChecked': 'Package marked as checked',
  'products.noLabel':
    'Its label hasn’t reached this phone yet. For an answer now, check the package.',
  'products.form.packCheckedDate': 'Package last checked',
  'products.form.beforePackEntry': 'You entered this package’s ingredients after that date.',
  'products.refresh.description':
    'While Pipkin is open, it sends each food’s barcode to the product database, at most once a week. The database can lag behind the package.',
  'products.refresh.unavailable':
    'This food can’t be looked up, so only checking the package will show a change.',

  'plan.drugs.international': 'epinephrine',
  'plan.sections.digestive': 'Celiac disease or intolerance',
  'plan.signs.international.mildSteps.3.label': 'Behavior',
  'plan.signs.northAmerica.severeSteps.5.text': 'repeated vomiting, severe diarrhea',
  'plan.kindSigns.digestive.0.text': 'pain, diarrhea or vomiting',
  'plan.steps.rest': 'Let {{name}} use the bathroom, drink and rest',
  'plan.notes.hospital': 'Hospital care is needed even after recovery.',
  'plan.details.noDevice': 'No device is recorded. Use one if it is on hand.',
  'plan.details.allDevicesUsed':
    'Every recorded device is marked as used. Use another if it is on hand.',
  'plan.details.expiredDevice': 'Expired: use it if no unexpired one is on hand',
  'plan.kinds.coeliac': 'Celiac disease',
  'plan.document.expiry': 'Expiration',

  'recipes.notices.mostlyUnrecognized.title': 'Most of this recipe wasn’t recognized',
  'recipes.warnings.nearMiss': 'Spelled like a food with {{allergens}}. Check the spelling.',
  'recipes.result.unrecognized': 'Not recognized',
  'recipes.result.partlyUnrecognized': 'Some words not recognized',
  'recipes.result.method': 'Directions',
  'recipes.substitute.noProducts':
    'No scanned product found. Scan its package, or type the ingredients.',
  'recipes.substitute.ingredientsHint': 'The whole list from the package, with any “may contain”.',
  'recipes.substitute.amounts.pack': 'As the package says',
  'recipes.substitute.reasons.unreadable':
    'Too little of this list was recognized. Check it against the package.',
  'recipes.substitute.unrecognized': 'Not recognized: {{names}}',
  'recipes.cook.checkPacks_one': 'Check this package',
  'recipes.cook.checkPacks_other': 'Check these packages',
  'recipes.cook.scaledHint': 'The amounts are scaled. Times and pan sizes are the original’s.',
  'recipes.editor.text': 'Ingredients and directions',
  'recipes.saved.filters.favourites': 'Favorites',
  'recipes.saved.favourite': 'Favorite',
  'recipes.saved.addFavourite': 'Add to favorites',
  'recipes.saved.removeFavourite': 'Remove from favorites',
  'recipes.saved.noFavouritesTitle': 'No favorites yet',

  'reminders.failures.limitExceeded.description':
    'Pipkin can set {{maxCount}} at a time. Emergency device expiration comes first, then daily times.',
  'reminders.backup.title': 'Make sure the expiration reminder reaches you',
  'reminders.backup.calendar':
    'A calendar event reminds you even if you change phones or remove Pipkin.',

  'scanner.checkPack': 'Check the package',
  'scanner.camera.torchOn': 'Turn the flashlight on',
  'scanner.camera.torchOff': 'Turn the flashlight off',
  'scanner.barcode.errors.invalidCheckDigit':
    'One of these digits isn’t right. Please compare them with the package.',
  'scanner.pack.language': 'Language on the package',
  'scanner.pack.saved.description':
    'Compare them with this package and correct anything that differs.',
  'scanner.identity.description':
    'More than one product can have this barcode. Compare the details with the package to finish the check for {{name}}.',
  'scanner.identity.dialog.title': 'Is the package a different product?',
  'scanner.lookup.pending':
    'We couldn’t connect to check this for {{name}}. We’ll keep trying while Pipkin is open. For an answer now, check the package.',
  'scanner.lookup.notFound':
    'It hasn’t been checked for {{name}}. We’ll keep looking for a month. For an answer now, check the package.',
  'scanner.lookup.rejected':
    'This barcode belongs to a different product too, so this one hasn’t been checked for {{name}}. Please check the package.',
  'scanner.lookup.packOnly': 'Checked from the package only',
  'scanner.result.unnamed': 'Ingredients from a package',
  'scanner.result.unrecognized': 'Not recognized, so please check these yourself',
  'scanner.result.unrecognizedCount_one': '1 ingredient not recognized',
  'scanner.result.unrecognizedCount_other': '{{count}} ingredients not recognized',
  'scanner.result.advice': 'Recipes change, so always read the package.',
  'scanner.result.ingredients.pack': 'Ingredients on the package',
  'scanner.result.origins.pack': 'on the package',
  'scanner.result.insufficient.noIngredients':
    'There’s no ingredient list, so it hasn’t been fully checked for {{name}}. Please check the package.',
  'scanner.result.insufficient.unreadableText':
    'We couldn’t make sense of enough of the ingredients to check them for {{name}}. Please read the package.',
  'scanner.result.insufficient.unreadableRecord':
    'Another saved label for this product needs a newer Pipkin or is damaged, so it hasn’t been fully checked for {{name}}. Please read the package and update the app.',
  'scanner.result.insufficient.truncatedText':
    'The label seems to be cut off, so it hasn’t been fully checked for {{name}}. Please add the rest from the package.',

  'settings.licenses.title': 'Software licenses',
  'settings.licenses.license': 'License',

  'sync.states.syncing.description':
    'Allergies and emergency plans go first. You can keep using Pipkin.',
  'sync.states.offline.description': 'Sync will continue when you’re back online.',
  'sync.missingPhotos.acknowledge_one': 'Continue without it',
  'sync.missingPhotos.acknowledge_other': 'Continue without them',

  'trials.outlines.milk.steps.0': 'Cookie with baked milk',
  'trials.outlines.milk.steps.4': 'Yogurt',
  'trials.outlines.egg.steps.4': 'Omelet or scrambled egg',
};
