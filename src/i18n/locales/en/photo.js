export default {
  section: 'Photos',
  sectionWithCount: 'Photos · {{taken}} of {{max}}',
  take: 'Take photo',
  limit: '3 photos max per day',
  outcomes: {
    cameraDenied: {
      title: 'Camera access is off',
      message: 'To take photos, let Tsukimekuri use the camera in system settings.',
    },
    cameraFailed: {
      title: 'The camera did not work',
      message: 'Close any other app that is using it, then try again.',
    },
    notAnImage: {
      title: 'That file is not a photo',
      message: 'It could not be opened as a picture. Choose a JPEG, PNG or WebP file.',
    },
    dayFull: {
      title: 'The photo was not added',
      message: 'This day already has three photos. Delete one to make room.',
    },
    cameraRollDenied: {
      title: 'Saved in this app only',
      message: 'To save to the camera roll too, let Tsukimekuri add photos in system settings.',
    },
    cameraRollFailed: {
      title: 'Saved in this app only',
      message: 'The photo could not be added to the camera roll.',
    },
    onlyInCameraRoll: {
      title: 'Saved to the camera roll only',
      message: 'The app could not keep its own copy. Free some storage, then try again.',
    },
    notSaved: {
      title: 'The photo could not be saved',
      message: 'Free some storage, then try again.',
    },
  },
  position: '{{number}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  caption: 'Caption',
  addCaption: 'Add a caption',
  unreadable: 'This photo’s file could not be opened.',
  delete: {
    action: 'Delete photo',
    numbered: 'Delete photo {{number}}',
    title: 'Delete this photo?',
    copyStays: 'It is removed from this app only. The camera roll copy stays.',
    onlyCopy:
      'It was not saved to the camera roll, so this is the only copy. This cannot be undone.',
    done: 'Photo deleted',
  },
};
