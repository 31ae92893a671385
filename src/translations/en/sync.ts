export const sync = {
  title: 'Sync',
  sectionTitle: 'Sync and backup',
  indicatorLabel: 'Sync status: {{status}}',
  providers: { iCloud: 'iCloud Drive', googleDrive: 'Google Drive' },
  states: {
    off: {
      title: 'Sync off',
      description: 'Changes stay on this phone. Turn on sync to keep a copy in your own cloud.',
    },
    signedOut: {
      title: 'Sync off',
      description: 'This phone isn’t signed in to {{provider}}.',
    },
    signInRequired: {
      title: 'Sign in again',
      description:
        'Pipkin has no access to your {{provider}}. Changes stay on this phone until you sign in.',
    },
    syncing: {
      title: 'Syncing…',
      description: 'Allergies and emergency plans go first. You can carry on using Pipkin.',
    },
    synced: {
      title: 'Up to date',
      description: 'Your records are in your {{provider}}.',
    },
    waiting: {
      title_one: '1 change waiting',
      title_other: '{{count}} changes waiting',
      description: 'Pipkin will finish syncing with {{provider}} by itself.',
    },
    offline: {
      title_zero: 'Offline',
      title_one: 'Offline, 1 change waiting',
      title_other: 'Offline, {{count}} changes waiting',
      description: 'Sync will carry on when you’re back online.',
    },
    incomplete: {
      title: 'Some records are missing',
      description: 'The other records are up to date with your {{provider}}.',
    },
    photosMissing: {
      title: 'Some photos are missing',
      description: 'Everything else is up to date with your {{provider}}.',
    },
    failed: {
      title: 'Sync didn’t finish',
      description_zero: 'Nothing on this phone is lost. Pipkin will keep trying.',
      description_one: '1 change is waiting. Nothing is lost, and Pipkin will keep trying.',
      description_other:
        '{{count}} changes are waiting. Nothing is lost, and Pipkin will keep trying.',
    },
    storageFull: {
      title: '{{provider}} is full',
      description: 'New records stay on this phone until you free up some space there.',
    },
    accountChanged: {
      title: 'Sync paused: different account',
      description: 'This isn’t the account you synced with before, so nothing has been sent to it.',
    },
  },
  unavailable: 'This version of Pipkin can’t sync. Use a backup file to move your records.',
  lastSynced: 'Last synced {{time}}',
  percent: '{{percent}}%',
  enable: 'Sync with {{provider}}',
  syncNow: 'Sync now',
  signIn: 'Sign in to {{provider}}',
  signInFailed: 'Signing in didn’t work. Check your connection and try again.',
  deviceSignInHint:
    'In your phone’s Settings, tap your name, then iCloud, and turn on iCloud Drive for Pipkin.',
  openDeviceSettings: 'Open phone settings',
  switchProvider: 'Use {{provider}} instead',
  switchAccount: 'Choose another account',
  disable: 'Turn off sync',
  keepDisabled: 'Keep sync off',
  disableHint: 'Your records stay on this phone and in your cloud.',
  accountChange: {
    open: 'Use this account',
    title: 'Copy your records to this account?',
    description:
      'Every child’s records and photos will be copied to this {{provider}} account and combined with any Pipkin records already there.',
    confirm: 'Copy records',
  },
  about: {
    title: 'How sync works',
    privacyTitle: 'Only in your own cloud',
    privacyDescription: 'There’s no Pipkin account, and we never see your records.',
    familyTitle: 'One account for the family',
    familyDescription:
      'Sync joins the devices of one account. If you and a co-parent have separate accounts, choose the same Google account on both phones, or send a backup file.',
  },
  overdue: {
    title: 'Sync hasn’t worked for over a day',
    description: 'Recent changes may be missing here or on your other devices.',
  },
  missingRecords: {
    allergyTitle_one: '1 allergy hasn’t reached this phone',
    allergyTitle_other: '{{count}} allergies haven’t reached this phone',
    recordTitle_one: '1 record left your cloud before it reached this phone',
    recordTitle_other: '{{count}} records left your cloud before they reached this phone',
    corruptTitle_one: '1 record in your cloud can’t be read',
    corruptTitle_other: '{{count}} records in your cloud can’t be read',
    unverifiedTitle_one: '1 allergy list needs checking',
    unverifiedTitle_other: '{{count}} allergy lists need checking',
    unverifiedDescription:
      'An older Pipkin doesn’t say how many allergies a child has, so some may still be on their way. Check each child’s allergies, or update Pipkin on your other device.',
    description:
      'Open Pipkin on another family device to repair this. If there isn’t one, check each child’s allergies, plan and medicines, and add anything that’s missing.',
    acknowledge: 'I’ve checked them',
  },
  missingPhotos: {
    title_one: '1 photo is missing from this phone',
    title_other: '{{count}} photos are missing from this phone',
    description_one: 'Sync the device that has it, or restore a backup made there.',
    description_other: 'Sync the device that has them, or restore a backup made there.',
    acknowledge_one: 'Carry on without it',
    acknowledge_other: 'Carry on without them',
  },
  incompatible: {
    title: 'Update Pipkin to see everything',
    description: 'Some records come from a newer Pipkin. They’re kept, but can’t be shown yet.',
  },
  restore: {
    promptTitle: 'Already use Pipkin?',
    searching: 'Looking for your family’s records…',
    promptDescription: 'Restore your family instead of adding them again.',
    title: 'Restore your family',
    heading: 'Welcome back',
    description: 'Bring your children’s records and photos to this phone.',
    fromProvider: 'Restore from {{provider}}',
    fromProviderHint: 'Use the same account as on your other phone.',
    unfinishedTitle: 'Your restore hasn’t finished',
    unfinishedPrompt: 'Finish it instead of adding your family again.',
    remainingRecords_one: '1 record hasn’t reached this phone yet. {{nextStep}}',
    remainingRecords_other: '{{count}} records haven’t reached this phone yet. {{nextStep}}',
    remainingPhotos_one: '1 photo hasn’t reached this phone yet. {{nextStep}}',
    remainingPhotos_other: '{{count}} photos haven’t reached this phone yet. {{nextStep}}',
    stayOnline: 'Keep Pipkin open and online.',
    enableSync: 'Turn sync on to finish.',
    emptyTitle: 'No children found in this account',
    emptyDescription:
      'A new phone can take a few minutes to see them. Check that sync is up to date on your other phone.',
  },
};
