export const pictures = {
  title: 'Picture',
  chosen: 'Chosen picture: {{name}}',
  ownPhoto: 'Your photo',
  none: 'No picture',
  camera: 'Take a photo',
  library: 'Choose a photo',
  search: 'Search pictures',
  notFound: 'No picture has that name. Try another word, or use a photo.',
  more: 'More pictures',
  cameraDenied:
    'Vireo may not use the camera, so the words show in large type. You can allow it in your device’s settings.',
  libraryDenied:
    'Vireo may not open your photos, so the words show in large type. You can allow it in your device’s settings.',
  unreadable: 'That could not be opened as a photo. Try another one.',
  notStored: 'The photo could not be stored. The device may be full.',
} as const;
