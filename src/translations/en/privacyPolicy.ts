export interface PolicySection {
  title: string;
  /** Shown as a list above `paragraphs`. */
  items?: { title: string; description: string }[];
  paragraphs: string[];
}

interface PrivacyPolicy {
  title: string;
  summary: string;
  revisionNote: string;
  sections: PolicySection[];
}

/**
 * `npm run generate:policy` writes privacy-policy.md from this text. It is not an i18next resource,
 * so that no regional override can make the app differ from the published policy.
 */
export const PRIVACY_POLICY: PrivacyPolicy = {
  title: 'Pipkin privacy policy',
  summary:
    'Pipkin has no account, no advertising, no analytics and no server. We, its developers, never receive your family’s records.',
  revisionNote: 'Last changed on 9 January 2027.',
  sections: [
    {
      title: 'What stays on your phone',
      paragraphs: [
        'Pipkin is for parents and other adults who look after a child. It stores what you enter: your children’s profiles, allergies, plans, home address, contacts, recipes, scans, starred foods, diary entries, food trials, medicines, doses, test results, clinic questions, appointments and photos. Much of this is health information. It is kept until you delete it.',
        'Recipes are checked, and barcodes and photos of labels and cookbooks are read, on the phone itself. Stored photos have their location removed. The emergency number follows your phone’s region setting, not your location.',
        'If you name the person who uses a phone, that name is stored with each dose recorded on it.',
        'Pipkin has no lock of its own. Anyone who can unlock your phone can open it.',
      ],
    },
    {
      title: 'What leaves your phone',
      items: [
        {
          title: 'When sync is on',
          description:
            'Your records and photos go to your own iCloud Drive or Google Drive, under that provider’s terms. Pipkin adds no encryption of its own.',
        },
        {
          title: 'When you choose Google Drive',
          description:
            'You sign in with Google, which tells the app on your phone which account you chose. Pipkin can use only its own hidden folder in your Drive.',
        },
        {
          title: 'When you scan or type a barcode',
          description:
            'The barcode number and Pipkin’s version go to the product database named on the result. If you are offline, they are sent once you are back online. If the database has no label for it, Pipkin asks again, at most daily for 30 days.',
        },
        {
          title: 'When a food is starred in Our foods',
          description:
            'Its barcode goes to the same database again, at most weekly while Pipkin is open, and when you ask.',
        },
        {
          title: 'When a product has a picture',
          description: 'Pipkin fetches it from the image host that the product database names.',
        },
        {
          title: 'When you swap a recipe from a link',
          description:
            'Pipkin fetches that page and its photo from the recipe’s website and its image host.',
        },
        {
          title: 'When you install Pipkin on Android',
          description: 'Google Play services downloads the models that read barcodes and text.',
        },
        {
          title: 'When you share a PDF, message, list or backup',
          description: 'That file or text goes to whoever you choose. A backup has no password.',
        },
      ],
      paragraphs: [
        'Pipkin’s own connections are encrypted. A website or database that your phone contacts can see its IP address. It receives nothing about your children.',
        'If Pipkin offers iCloud on your iPhone or iPad, the Welcome screen has a switch for it, which starts on. Nothing is uploaded until you continue from that screen. Google Drive is off until you choose it. You can turn sync off at any time in Pipkin’s Settings.',
        'An iPhone’s or iPad’s own backup also includes Pipkin’s records, unless you leave Pipkin out of it in the device’s settings. Pipkin is left out of Android’s automatic backup, although Android may copy it directly to a new phone when you move.',
      ],
    },
    {
      title: 'Permissions',
      items: [
        {
          title: 'Camera',
          description:
            'For barcodes, labels, cookbook pages and the photos that you add to a record.',
        },
        {
          title: 'Photos or storage',
          description:
            'For taking and cropping photos on older Android phones. Your phone’s own picker shows Pipkin only the photo that you choose.',
        },
        {
          title: 'Notifications and alarms',
          description:
            'For medicine, dose and appointment reminders and the emergency plan’s timer, which your phone schedules by itself.',
        },
        {
          title: 'Calendar',
          description:
            'Only iOS 16 asks for it, before it shows the form for a new event. Pipkin never reads your calendar.',
        },
      ],
      paragraphs: [
        'A reminder shows the child’s name, the medicine or food, where a medicine is kept, or the time and clinic of an appointment. The emergency plan’s timer shows the plan’s second-dose step. Your phone’s settings decide whether that appears on the lock screen.',
        '“Add to calendar” opens your calendar’s own form with the same details. If you save the event, your calendar account stores it.',
        'Pipkin reads the clipboard only when you ask it to paste. A call button hands the number to your phone’s own calling app. Pipkin never reads your phone’s contacts.',
      ],
    },
    {
      title: 'Deleting your data',
      paragraphs: [
        'Deleting a child removes that child’s records and photos from Pipkin’s lists, and from your cloud and other devices when they next sync. A recipe that is also for a brother or sister stays, with the warnings that were saved with it.',
        'So that a mistake can be undone, each phone keeps what was deleted, with its photos, for 30 days under Settings, Recently deleted. That copy is not synced or exported, and “Erase now” removes it from that phone at once. If Pipkin tells you about a deletion made on another device, the 30 days start when you open that notice. Expired copies are erased the next time Pipkin is opened.',
        'What remains is a marker for each deleted record, with its kind and the time of deletion but no content. Your cloud provider may keep earlier versions of files for a while, and backups that you exported are not changed.',
        'Our foods belong to the whole family. A starred food keeps its labels, picture and note when you delete its scans or a child, until you remove its star. If it still has scans then, any newer label is added to the scan history, so that they keep its warnings.',
        'Uninstalling Pipkin removes its data from the phone. Neither that nor turning sync off removes the cloud copy. To remove it, turn sync off on each device, then delete Pipkin’s data in your iCloud storage settings, or under “Manage apps” in Google Drive.',
      ],
    },
    {
      title: 'Contact',
      paragraphs: [
        'For any question about this policy, write to the support address on Pipkin’s store page.',
      ],
    },
  ],
};
