export const backup = {
  title: 'Backup and boards',
  never: 'No backup has been made yet',
  last: 'Last backup: {{date}}',

  backupSection: 'Backup',
  backUp: 'Save a backup',
  chooseBackup: 'Restore a backup',
  chooseBackupHint: 'See what it holds before anything changes',
  whatGoesIn:
    'A backup holds boards, photos, phrases, schedules, the emergency card and settings. Notes, insights, usage, learned words, the PIN and your sign-in never leave this device.',

  boardsSection: 'Other apps',
  import: 'Import boards',
  importHint: 'Add an Open Board Format file (.obf or .obz) beside your own boards',
  export: 'Export boards',
  exportHint: 'Save the boards as they look now, for another app (.obz)',

  importsSection: 'Imported boards',
  boardCount_one: '{{count, number}} board',
  boardCount_other: '{{count, number}} boards',
  remove: 'Delete {{name}}',
  removeQuestion: 'Delete “{{name}}”?',
  removeBody_one: 'This deletes {{count, number}} imported board and every tile on it.',
  removeBody_other: 'This deletes {{count, number}} imported boards and every tile on them.',

  working: {
    backingUp: 'Making the backup',
    checking: 'Checking the backup',
    restoring: 'Restoring the backup',
    importing: 'Importing boards',
    exporting: 'Exporting boards',
    removing: 'Deleting boards',
  },
  keepOpen: 'Keep Vireo open until this is done.',

  savedQuestion: 'Was the file saved?',
  lookForFile: 'Your browser does not tell Vireo. Look for {{name}} in your downloads.',
  fileFound: 'Yes, it is there',
  fileMissing: 'No, it is not there',
  saved: {
    backup:
      'The backup is saved as {{name}}. Keep a copy somewhere private, away from this device. Anyone who has it can read it.',
    boards: 'The boards are saved as {{name}}. Import that file in the other app.',
  },
  missingPictures_one: '{{count, number}} picture could not be read, so it is not in the file.',
  missingPictures_other:
    '{{count, number}} pictures could not be read, so they are not in the file.',

  restoreQuestion: 'Restore this backup?',
  restoreWarning:
    'It replaces the boards, photos, phrases, schedules, emergency card and settings on this device. To keep those, save a backup first.',
  restoreKeeps:
    'Notes, insights, learned words and the PIN stay as they are. Restoring never switches on the natural voice, the camera or the microphone.',
  madeOn: 'Made on {{date}}',
  restore: 'Restore',
  restored: 'The backup is restored.',

  counts: {
    categories: 'Categories',
    tiles: 'Tiles',
    pictures: 'Photos and imported pictures',
    phrases: 'Phrases',
    schedules: 'Schedules',
    boards: 'Boards',
    buttons: 'Buttons',
    pictured: 'Buttons with a picture',
    links: 'Buttons that open a board',
  },

  imported: 'Boards imported',
  whereImported: 'To use them, choose All on the Board, then “{{name}}”.',
  cameIn: 'What came in',
  leftOut: 'What was left out or changed',
  unnamedBoard: 'Board {{number}}',
  pageName: '{{name}}, page {{page}}',
  omitted: {
    boardUnreadable: 'Missing or damaged boards were left out.',
    noGrid: 'Boards with no grid were left out.',
    gridTooLarge: 'Boards with over {{side}} rows or columns were left out.',
    buttonUnreadable: 'Missing or damaged buttons were left out.',
    unplaced: 'Buttons with no place on their board were left out.',
    wordless: 'Buttons with no words were left out.',
    deadLink: 'Buttons whose board did not come in now say their word.',
    command: 'Buttons that control the other app are hidden.',
    customAction: 'Buttons with a special action now only say their word.',
    shortened: 'Very long texts were shortened.',
    pictureElsewhere: 'Pictures kept online or in the other app were not fetched.',
    pictureUnreadable: 'Missing or unreadable pictures were left out.',
    pictureReplaced: 'Buttons whose picture did not come in now show one from Vireo.',
    sound: 'Recorded sounds were left out. The voice says the words.',
  },

  refused: {
    tooLarge: 'This file holds more than {{megabytes, number}} MB. Nothing was changed.',
    tooLargeToSave:
      'The file would hold more than {{megabytes, number}} MB, so it was not saved. Delete imported boards that you do not use, and try again.',
    tooManyButtons: 'This file has more than {{buttons, number}} buttons. Nothing was changed.',
    tooManyBoards: 'This file has more than {{boards, number}} boards. Nothing was changed.',
    damaged:
      'This file is damaged, incomplete or locked with a password. Nothing was changed. Try another copy of it.',
    notUtf8:
      'The text in this file is not saved as UTF-8. Nothing was changed. Save it as UTF-8, or export it again.',
    unreadable: 'This file could not be opened. Copy it onto this device and try again.',
    notBackup:
      'This is not a Vireo backup. Choose a .vireo file, or use “Import boards” for boards from another app.',
    notBoards: 'This file holds no boards. Choose an .obf or .obz file.',
    isBackup: 'This is a Vireo backup. Use “Restore a backup” to open it.',
    newer: 'This backup was made by a newer Vireo. Update Vireo, then try again.',
    noGrid: 'This file has no grid that says where its buttons go. Nothing was changed.',
    gridTooLarge: 'These boards have more than {{side}} rows or columns. Nothing was changed.',
    noButtons: 'These boards show no buttons with words. Nothing was changed.',
    notStored: 'That could not be stored, and nothing was changed. Free some space and try again.',
    notSaved: 'The file could not be saved there. Try another place.',
    noStorage: 'Your own boards could not be opened. Restart Vireo and try again.',
    unexpected: 'That did not work, and nothing was changed. Restart Vireo and try again.',
  },
} as const;
