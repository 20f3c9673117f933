import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  missingImage: {
    id: 'placeOnWall.missingImage',
    defaultMessage:
      'This work’s image hasn’t arrived yet. Try again when sync has finished.',
  },
  cameraPurpose: {
    id: 'placeOnWall.cameraPurpose',
    defaultMessage: 'Recto needs the camera to show the work on your wall.',
  },
  usePhoto: {
    id: 'placeOnWall.usePhoto',
    defaultMessage: 'Use a photo of the wall',
  },
  unsupportedTitle: {
    id: 'placeOnWall.unsupportedTitle',
    defaultMessage: 'This device doesn’t support AR',
  },
  unsupportedDescription: {
    id: 'placeOnWall.unsupportedDescription',
    defaultMessage:
      'You can still see the work at its true size in a photo of your wall.',
  },
  needsInstallTitle: {
    id: 'placeOnWall.needsInstallTitle',
    defaultMessage: 'Install AR services',
  },
  needsInstallDescription: {
    id: 'placeOnWall.needsInstallDescription',
    defaultMessage:
      'Place on Wall needs the current version of Google Play Services for AR. It’s free.',
  },
  install: {id: 'placeOnWall.install', defaultMessage: 'Open Google Play'},
  backToWork: {
    id: 'placeOnWall.backToWork',
    defaultMessage: 'Back to the work',
  },
  checkFailedTitle: {
    id: 'placeOnWall.checkFailedTitle',
    defaultMessage: 'Couldn’t check for AR',
  },
  checkFailedDescription: {
    id: 'placeOnWall.checkFailedDescription',
    defaultMessage:
      'The first check may need an internet connection. Connect, then try again.',
  },
  mappingTitle: {
    id: 'placeOnWall.mappingTitle',
    defaultMessage: 'Mapping the room',
  },
  mappingDescription: {
    id: 'placeOnWall.mappingDescription',
    defaultMessage: 'Move your phone slowly across a wall.',
  },
  tooDarkTitle: {id: 'placeOnWall.tooDarkTitle', defaultMessage: 'Too dark'},
  tooDarkDescription: {
    id: 'placeOnWall.tooDarkDescription',
    defaultMessage: 'Turn on a light or open the curtains.',
  },
  lowDetailTitle: {
    id: 'placeOnWall.lowDetailTitle',
    defaultMessage: 'Low detail',
  },
  lowDetailDescription: {
    id: 'placeOnWall.lowDetailDescription',
    defaultMessage: 'Aim at a corner, a switch or a picture.',
  },
  movingTooFastTitle: {
    id: 'placeOnWall.movingTooFastTitle',
    defaultMessage: 'Moving too fast',
  },
  movingTooFastDescription: {
    id: 'placeOnWall.movingTooFastDescription',
    defaultMessage: 'Move your phone more slowly.',
  },
  interruptedTitle: {
    id: 'placeOnWall.interruptedTitle',
    defaultMessage: 'AR was interrupted',
  },
  interruptedDescription: {
    id: 'placeOnWall.interruptedDescription',
    defaultMessage: 'Point at the same wall to continue.',
  },
  startOver: {id: 'placeOnWall.startOver', defaultMessage: 'Start over'},
  noWallTitle: {
    id: 'placeOnWall.noWallTitle',
    defaultMessage: 'No wall found yet',
  },
  noWallDescription: {
    id: 'placeOnWall.noWallDescription',
    defaultMessage:
      'Plain walls are hard to detect. A photo works on any wall.',
  },
  tapToPlace: {
    id: 'placeOnWall.tapToPlace',
    defaultMessage: 'Tap the wall to hang the work',
  },
  tapMissed: {
    id: 'placeOnWall.tapMissed',
    defaultMessage: 'No wall found there. Aim until the outline appears.',
  },
  placeAction: {
    id: 'placeOnWall.placeAction',
    defaultMessage: 'Hang the work in the middle of the view',
  },
  gestureHint: {
    id: 'placeOnWall.gestureHint',
    defaultMessage: 'Drag to move. Pinch to try another size.',
  },
  uncertainScaleHint: {
    id: 'placeOnWall.uncertainScaleHint',
    defaultMessage: 'For true size here, mark a larger object.',
  },
  placeAgain: {id: 'placeOnWall.placeAgain', defaultMessage: 'Place again'},
  shareView: {id: 'placeOnWall.shareView', defaultMessage: 'Share view'},
  shareFailed: {
    id: 'placeOnWall.shareFailed',
    defaultMessage: 'Couldn’t share this view. Try again.',
  },
  trueSize: {
    id: 'placeOnWall.trueSize',
    defaultMessage: '{dimensions} · true size',
  },
  estimatedSize: {
    id: 'placeOnWall.estimatedSize',
    defaultMessage: '{dimensions} · estimated',
  },
  scaledSize: {
    id: 'placeOnWall.scaledSize',
    defaultMessage: '{dimensions} · {scale, number, percent}',
  },
  resetSize: {id: 'placeOnWall.resetSize', defaultMessage: 'Reset size'},
  defaultSizeTitle: {
    id: 'placeOnWall.defaultSizeTitle',
    defaultMessage: 'Shown {width} cm wide',
  },
  defaultSizeDescription: {
    id: 'placeOnWall.defaultSizeDescription',
    defaultMessage: 'This work has no dimensions yet.',
  },
  addDimensions: {
    id: 'placeOnWall.addDimensions',
    defaultMessage: 'Add dimensions',
  },
  mismatchTitle: {
    id: 'placeOnWall.mismatchTitle',
    defaultMessage: 'Sized by long side',
  },
  mismatchDescription: {
    id: 'placeOnWall.mismatchDescription',
    defaultMessage: 'The photo’s proportions differ from {dimensions}.',
  },
  editDimensions: {
    id: 'placeOnWall.editDimensions',
    defaultMessage: 'Edit dimensions',
  },
  workOnWall: {
    id: 'placeOnWall.workOnWall',
    defaultMessage: '{title} on the wall',
  },
  position: {
    id: 'placeOnWall.position',
    defaultMessage:
      '{x, number, percent} from the left, {y, number, percent} from the top',
  },
  photoDescription: {
    id: 'placeOnWall.photoDescription',
    defaultMessage:
      'Include something of known size that is flat on the wall: a door, a picture, or a sheet of paper taped level where the work will hang.',
  },
  takePhoto: {id: 'placeOnWall.takePhoto', defaultMessage: 'Take photo'},
  choosePhoto: {id: 'placeOnWall.choosePhoto', defaultMessage: 'Choose photo'},
  photoFailed: {
    id: 'placeOnWall.photoFailed',
    defaultMessage: 'Couldn’t use that photo. Try again.',
  },
  cameraTitle: {
    id: 'placeOnWall.cameraTitle',
    defaultMessage: 'Photo of the wall',
  },
  cameraHint: {
    id: 'placeOnWall.cameraHint',
    defaultMessage: 'Keep the whole door, picture or sheet in view.',
  },
  markTitle: {id: 'placeOnWall.markTitle', defaultMessage: 'Set the scale'},
  markHint: {
    id: 'placeOnWall.markHint',
    defaultMessage:
      'Drag the corners onto something of known size. Larger is more accurate.',
  },
  crossedCorners: {
    id: 'placeOnWall.crossedCorners',
    defaultMessage:
      'The corners cross. Drag each one to its own corner of the object.',
  },
  next: {id: 'placeOnWall.next', defaultMessage: 'Next'},
  referenceKind: {
    id: 'placeOnWall.referenceKind',
    defaultMessage: 'What did you mark?',
  },
  a4: {id: 'placeOnWall.a4', defaultMessage: 'A4 paper'},
  letter: {id: 'placeOnWall.letter', defaultMessage: 'Letter paper'},
  door: {id: 'placeOnWall.door', defaultMessage: 'Door'},
  other: {id: 'placeOnWall.other', defaultMessage: 'Other'},
  sizeTitle: {
    id: 'placeOnWall.sizeTitle',
    defaultMessage: 'Size of what you marked',
  },
  sizeDescription: {
    id: 'placeOnWall.sizeDescription',
    defaultMessage: 'Measure between the corners that you marked.',
  },
  doorDescription: {
    id: 'placeOnWall.doorDescription',
    defaultMessage:
      'This is a common door size. Measure yours for an exact result.',
  },
  lengthRequired: {
    id: 'placeOnWall.lengthRequired',
    defaultMessage: 'Enter a length.',
  },
  previewTitle: {
    id: 'placeOnWall.previewTitle',
    defaultMessage: 'On your wall',
  },
  newPhoto: {id: 'placeOnWall.newPhoto', defaultMessage: 'New photo'},
} satisfies MessageTable;
