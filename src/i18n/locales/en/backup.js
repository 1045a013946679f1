export default {
  title: 'Backup and restore',
  last: {
    label: 'Last backup made',
    never: 'None yet',
    why: 'Your records are only on this device. Back them up in case you lose it.',
  },
  create: {
    label: 'Back up',
    about: 'Everything goes into one file: your calendar, to-dos, memos and settings.',
    withPhotos: 'Include photos',
    photoCount_one: '{{count}} photo',
    photoCount_other: '{{count}} photos',
    action: 'Create backup',
    toFolder: 'Save backup in a folder',
    inFolder: '{{name}} is in the folder that you chose. Keep a copy off this device too.',
    working: 'Creating the backup…',
    hint: 'The file has no password, so keep it somewhere private.',
    done: 'Backup file made',
    keep: 'Check that {{name}} arrived where you sent it, and keep a copy off this device.',
  },
  missingPhotos_one:
    'The picture of {{count}} photo was missing. Its date and caption are included.',
  missingPhotos_other:
    'The pictures of {{count}} photos were missing. Their dates and captions are included.',
  choose: {
    label: 'Restore from a backup',
    about: 'It can come from any phone or browser. You see what it holds before anything changes.',
    action: 'Choose file',
    working: 'Checking the file…',
  },
  preview: {
    title: 'Restore a backup',
    made: 'Made {{time}}',
    checked: 'Checked and complete',
    now: 'Now',
    inBackup: 'Backup',
    comparison: '{{kind}}: {{now}} now, {{restored}} in the backup',
    replaces: 'This replaces what is on this device',
    replacesAll: 'Records, photos and settings go back to those in the backup.',
    keepsPhotos:
      'Records and settings go back to those in the backup. The backup has no photos, so those on this device stay.',
  },
  restore: {
    action: 'Restore',
    working: 'Restoring…',
    done: 'Backup restored',
    back: 'Your records from {{time}} are back.',
  },
  first: {
    label: 'Back up first',
    about: 'Keep a copy of what is here now, in case you want it later.',
  },
  undo: {
    offer:
      'You can go back to what was here before you began restoring, photos included, until your next change.',
    done: 'Restore undone',
  },
  refusals: {
    foreign:
      'This is not a Tsukimekuri backup. Choose a zip file whose name starts with “tsukimekuri”.',
    cutOff: 'This file is incomplete. Copy or download it again, or choose another backup.',
    damaged: 'This backup is damaged. Copy or download it again, or choose another one.',
    repacked:
      'This zip has a password or an unusual compression. Unzip it, then zip it again in the ordinary way.',
    newer: 'This backup is from a newer version. Update Tsukimekuri, then try again.',
    tooLarge: 'This file is too large to be a Tsukimekuri backup, or unpacks to too much.',
    tooManyPhotos:
      'Your photos do not fit in one backup, which holds up to 4 GB. Turn off “Include photos”, or delete some from the app.',
    tooMuchText: 'Your records are over the 64 MB that a backup holds. Shorten your longest memo.',
  },
  failures: {
    undo: 'The restore could not be undone, and nothing was changed. Check that this device has free space, then try again.',
    create: 'The backup could not be made. Check that this device has free space, then try again.',
    read: 'The file could not be read. Check that it has downloaded and that this device has free space.',
    restore:
      'The backup could not be restored, and nothing was changed. Check that this device has free space, then try again.',
  },
};
