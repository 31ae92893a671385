export const common = {
  actionFailed: 'That didn’t work, and nothing was changed. Please try again.',
  addTime: 'Add a time',
  appName: 'Pipkin',
  back: 'Back',
  cancel: 'Cancel',
  clearField: 'Clear {{label}}',
  clearSearch: 'Clear search',
  close: 'Close',
  dateTime: '{{date}}, {{time}}',
  delete: 'Delete',
  deleted: {
    title: 'This was deleted',
    description: 'It was removed on this phone or on another family device.',
  },
  done: 'Done',
  goBack: 'Go back',
  list: '{{items}} and {{lastItem}}',
  loadFailed: {
    title: 'This didn’t load',
    description: 'Your records are still on this phone. Please try again.',
  },
  loading: 'Loading…',
  needsUpdate: 'Some records come from a newer Pipkin. Update the app to see them.',
  removeItem: 'Remove {{name}}',
  reorder: {
    up: 'Move {{name}} up',
    down: 'Move {{name}} down',
    moved: 'Moved to number {{number}}.',
  },
  retry: 'Try again',
  retryHint: 'Tap to try again.',
  settings: 'Settings',
  time: 'Time',
  today: 'Today',
  wrongTime: 'Time looks wrong',
  undo: 'Undo',
  yesterday: 'Yesterday',
  relative: { justNow: 'just now', today: 'today', tomorrow: 'tomorrow', yesterday: 'yesterday' },
};

export const forms = {
  saveFailed: 'That didn’t save. What you entered is still here, so please try again.',
  deleted: {
    record: 'What you entered is still here. Saving adds it again.',
    owner: 'What you entered is still here. You can save it after restoring.',
    childTitle: '{{name}} was deleted on another device',
    restoreChild: 'Restore {{name}}',
    restoreRelated: 'Restore it',
  },
  discard: {
    title: 'Discard changes?',
    description: 'What you entered here hasn’t been saved.',
    keep: 'Keep editing',
    confirm: 'Discard',
  },
};

export const validation = {
  tooLong: 'Please keep this to {{maxLength}} characters.',
  notANumber: 'Enter a number, such as 12 or 0.5.',
  outOfRange: 'Enter a number from {{min}} to {{max}} {{unit}}.',
  ambiguous: 'Do you mean {{integer}} or {{decimal}}? Please type it as one of those.',
  futureDate: 'This date is in the future.',
  futureTime: 'This time is in the future.',
};

export const photos = {
  add: 'Add a photo',
  change: 'Change photo',
  remove: 'Remove photo',
  numbered: 'Photo {{number}}',
  removeNumbered: 'Remove photo {{number}}',
  take: 'Take a photo',
  choose: 'Choose a photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  missing: 'Photo not on this phone yet',
  failed: 'That photo couldn’t be added. Please try another.',
  denied: {
    camera: 'Pipkin isn’t allowed to use the camera.',
    library: 'Pipkin isn’t allowed to open your photos.',
  },
  recognition: {
    addPart: 'Photograph part {{number}}',
    failed: 'That photo couldn’t be read. Try another, or type the ingredients.',
    recognized: {
      title: 'Compare this with the original',
      description:
        'A photo can lose words. Correct any mistakes, or add another photo for the rest.',
    },
    noText: {
      title: 'No words found in that photo',
      description: 'Try again closer and in good light, or type the ingredients instead.',
    },
    notReady: {
      title: 'This phone can’t read photos yet',
      description: 'It may need a connection the first time. You can type the ingredients instead.',
    },
  },
};

export const failure = {
  startup: {
    title: 'Pipkin couldn’t start',
    description:
      'Nothing has been erased. If this keeps happening, free up some storage or update the app.',
  },
  crash: {
    title: 'Something went wrong',
    description: 'Everything you saved is still on this phone.',
  },
};
