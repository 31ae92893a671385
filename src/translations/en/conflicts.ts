export const conflicts = {
  title: 'Changes to check',
  count_one: '1 change to check',
  count_other: '{{count}} changes to check',
  noticeDescription: 'Two devices disagree about {{titles}}.',
  recordNoticeTitle: 'Two devices disagree about this',
  recordNoticeDescription: 'Compare the two versions and choose one.',
  allergyName: '{{name}}’s allergy ({{title}})',
  typedName: '{{typeName}} ({{title}})',
  valueSeparator: ' or ',
  chip: 'Two versions',
  description: 'Two devices disagree. Your choice goes to every device.',
  emptyTitle: 'Nothing to check',
  emptyDescription: 'If two devices change the same thing, you choose between them here.',
  allergyNote:
    'Until you choose, recipes and labels are checked against the more cautious version.',
  changedAt: 'Saved {{time}}',
  keep: 'Keep this',
  keepLabel: 'Keep this for {{title}}: {{value}}',
  blank: 'Nothing entered',
  noPhoto: 'No photo',
  otherDetails: 'Small details',
  latestVersion: 'The latest version',
  earlierVersion: 'An earlier version',
  deletion: {
    description: 'This was deleted on one device but edited on another, so it’s back.',
    keep: 'Keep it',
    delete: 'Delete again',
    deleted: 'Deleted again.',
  },
};

export const duplicates = {
  title: 'One child or two?',
  noticeDescription:
    'There are two profiles for {{names}}, and an allergy may be on only one. Are they the same child?',
  question: 'Are these the same {{name}}?',
  addedOn: 'Added {{date}}',
  bornOn: 'Born {{date}}',
  mergeHint:
    'Joining keeps every allergy, record and photo from both, on every device. It can’t be undone.',
  merge: 'Same child: join them',
  keepSeparate: 'Different children',
  merged: '{{name}}’s records are now in one profile.',
  emptyTitle: 'Each child has one profile',
  emptyDescription: 'If a child is added on two devices, you can join the profiles here.',
  records: {
    noticeTitle_one: 'This may be listed twice',
    noticeTitle_other: '{{count}} things may be listed twice',
    noticeDescription: 'Check {{titles}}.',
    same: 'The same one',
    different: 'There are two',
    expiry: 'Expires {{date}}',
    dose: '{{doseMg}} mg protein',
    medicine: {
      question: 'One medicine or two?',
      hint: 'Count what you really have. If it’s the same one, it keeps the doses logged for both.',
    },
    oitPlan: {
      question: 'One OIT plan or two?',
      hint: 'Until you answer, Today counts a dose in either plan for both. If it’s the same one, it keeps every dose.',
    },
    contact: {
      question: 'One contact or two?',
      hint: 'They have the same phone number.',
    },
  },
  existingName: {
    title: '{{name}} is already here',
    description: 'A second profile would split their allergies. Is this the same {{name}}?',
    sameChild: 'Same child: add to their profile',
    differentChild: 'A different child',
  },
};
