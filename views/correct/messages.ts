import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'correct.title', defaultMessage: 'Correct'},
  position: {
    id: 'correct.position',
    defaultMessage: '{number, number} of {count, number}',
  },
  reviewAll: {id: 'correct.reviewAll', defaultMessage: 'Review all'},
  tools: {id: 'correct.tools', defaultMessage: 'Tools'},
  corners: {id: 'correct.corners', defaultMessage: 'Corners'},
  light: {id: 'correct.light', defaultMessage: 'Light'},
  whitePoint: {id: 'correct.whitePoint', defaultMessage: 'White point'},
  detect: {id: 'correct.detect', defaultMessage: 'Detect'},
  fullFrame: {id: 'correct.fullFrame', defaultMessage: 'Full frame'},
  rotate: {id: 'correct.rotate', defaultMessage: 'Rotate'},
  reset: {id: 'correct.reset', defaultMessage: 'Reset'},
  pickWhite: {id: 'correct.pickWhite', defaultMessage: 'Pick white'},
  exposure: {id: 'correct.exposure', defaultMessage: 'Exposure'},
  contrast: {id: 'correct.contrast', defaultMessage: 'Contrast'},
  saturation: {id: 'correct.saturation', defaultMessage: 'Saturation'},
  whiteTemp: {id: 'correct.whiteTemp', defaultMessage: 'Temperature'},
  whiteTint: {id: 'correct.whiteTint', defaultMessage: 'Tint'},
  exposureValue: {
    id: 'correct.exposureValue',
    defaultMessage: '{sign}{magnitude, number, ::.00} EV',
  },
  temperatureValue: {
    id: 'correct.temperatureValue',
    defaultMessage: '{magnitude, number} K',
  },
  signedValue: {
    id: 'correct.signedValue',
    defaultMessage: '{sign}{magnitude, number}',
  },
  preview: {id: 'correct.preview', defaultMessage: 'Corrected picture'},
  whiteTarget: {
    id: 'correct.whiteTarget',
    defaultMessage: 'Photo to pick white from',
  },
  dragHint: {
    id: 'correct.dragHint',
    defaultMessage:
      'Drag each handle onto a corner.\nTo leave out a frame, tap Detect.',
  },
  uncertainHint: {
    id: 'correct.uncertainHint',
    defaultMessage: 'Check the corners. The edges were hard to find.',
  },
  notConvexHint: {
    id: 'correct.notConvexHint',
    defaultMessage:
      'The outline crosses or bends inward. To save, put each handle on a corner.',
  },
  detecting: {id: 'correct.detecting', defaultMessage: 'Looking for edges…'},
  noOutline: {
    id: 'correct.noOutline',
    defaultMessage:
      'No edges found. Drag each handle onto a corner of the work.',
  },
  outlineFound: {
    id: 'correct.outlineFound',
    defaultMessage:
      '{count, plural, one {Edges found. Drag a handle to fine-tune.} other {Outline {number} of #. Tap Detect again to step between frame, mat and canvas.}}',
  },
  compareHint: {
    id: 'correct.compareHint',
    defaultMessage: 'Press and hold to compare',
  },
  comparing: {
    id: 'correct.comparing',
    defaultMessage: 'Original light and color',
  },
  pickHint: {
    id: 'correct.pickHint',
    defaultMessage:
      'Tap something white or gray, such as bare paper or a gray card.',
  },
  tooDark: {
    id: 'correct.tooDark',
    defaultMessage: 'That spot is too dark. Tap a lighter white or gray area.',
  },
  clipped: {
    id: 'correct.clipped',
    defaultMessage:
      'That spot is too bright to measure. Tap a duller white or gray area.',
  },
  notNeutral: {
    id: 'correct.notNeutral',
    defaultMessage: 'That spot has too much color. Tap a white or gray area.',
  },
  reduced: {
    id: 'correct.reduced',
    defaultMessage: 'Will be reduced to {width, number} × {height, number} px.',
  },
  saveFailed: {
    id: 'correct.saveFailed',
    defaultMessage:
      'This photo wasn’t saved. Your edits are still here, so try again.',
  },
  editsNotKept: {
    id: 'correct.editsNotKept',
    defaultMessage:
      'The photo is kept, but your latest edits couldn’t be stored.',
  },
  loadFailedTitle: {
    id: 'correct.loadFailedTitle',
    defaultMessage: 'This photo didn’t open',
  },
} satisfies MessageTable;
