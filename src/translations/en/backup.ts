export const backup = {
  title: 'Backup file',
  hint: 'Save or restore a copy of everything',
  heading: 'A copy you keep',
  description:
    'One file with every record and photo, to store somewhere safe or send to a co-parent.',
  privacy: 'The file has no password. Anyone who has it can read your children’s records.',
  export: 'Export a backup',
  exported: 'Backup made. Check that it arrived where you sent it.',
  exportedWithoutPhotos: {
    title_one: 'Backup made without 1 photo',
    title_other: 'Backup made without {{count}} photos',
    description_one:
      'It has every record on this phone, but that photo isn’t here. Let sync finish and export again, or export from the device that has it.',
    description_other:
      'It has every record on this phone, but those photos aren’t here. Let sync finish and export again, or export from the device that has them.',
  },
  exportFailed: 'The backup couldn’t be made. Check this phone has free storage, then try again.',
  exportTooLarge: 'A backup can be up to {{maxGigabytes}} GB. Remove some photos, or use sync.',
  import: 'Restore from a backup file',
  importHint: 'You see what it would change first. Up to {{maxGigabytes}} GB.',
  imported: 'Backup restored.',
  unchanged: 'That backup has nothing new for this phone.',
  nothingChosen: 'Nothing was brought back.',
  importFailed: 'The restore didn’t finish. Check this phone has free storage, then try again.',
  interrupted: {
    title: 'Your restore was interrupted',
    description: 'Some records or photos may be missing. Restore the same file again to finish.',
    retry: 'Restore again',
    acknowledge: 'Dismiss',
  },
  tasks: {
    export: 'Making your backup…',
    verify: 'Checking the backup…',
    import: 'Restoring your backup…',
  },
  failures: {
    unknownFormat: {
      title: 'That isn’t a Pipkin backup',
      description: 'Nothing was changed. Look for a file whose name starts with “pipkin-backup”.',
    },
    corrupt: {
      title: 'That backup is damaged',
      description: 'Nothing was changed. Download it again, or export a new one.',
    },
    tooLarge: {
      title: 'That file is too large',
      description: 'Nothing was changed. A Pipkin backup is never more than {{maxGigabytes}} GB.',
    },
    unsupportedArchive: {
      title: 'Pipkin can’t open that ZIP file',
      description:
        'Nothing was changed. It has a password or unusual compression. Zip it again without them, or use the original backup.',
    },
    multipleBackups: {
      title: 'That file holds more than one backup',
      description: 'Nothing was changed. Zip each backup by itself and restore them one at a time.',
    },
    newerFormat: {
      title: 'That backup needs a newer Pipkin',
      description: 'Nothing was changed. Update Pipkin, then try again.',
    },
  },
  review: {
    title: 'Check this backup',
    description: 'Nothing changes on this phone until you restore.',
    confirm: 'Restore this backup',
    confirmRemoval_one: 'Restore and remove 1 item',
    confirmRemoval_other: 'Restore and remove {{count}} items',
    additions: 'Will be added',
    childCount_one: '1 child',
    childCount_other: '{{count}} children',
    allergyCount_one: '1 allergy for {{name}}',
    allergyCount_other: '{{count}} allergies for {{name}}',
    unknownChild: 'another child',
    otherRecords: 'Records and photos',
    photoCount_one: '1 photo',
    photoCount_other: '{{count}} photos',
    onlyAdditions: 'Nothing will be changed or removed.',
    changes: {
      title: 'Will be changed',
      description: 'The backup has edits that this phone hasn’t seen.',
    },
    previousValue: 'Instead of: {{value}}',
    photosAdded: '{{count}} added',
    photosRemoved: '{{count}} removed',
    moved: 'Moves to {{name}}.',
    otherDetails: 'Only small details differ, such as the order.',
    conflict: 'This was edited here too. Both versions are kept, and you can choose afterwards.',
    deletedInBackup: {
      title: 'Deleted in the backup',
      description: 'Still on this phone. What you remove stays in Recently deleted for 30 days.',
      keep: 'Keep',
      discard: 'Remove',
    },
    deletedOnDevice: {
      title: 'Deleted on this phone',
      description: 'Still in the backup, so you can bring these back.',
      keep: 'Bring back',
      discard: 'Leave deleted',
    },
    unreadable: 'A record from a newer Pipkin',
  },
};
