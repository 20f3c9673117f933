import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  cameraPurpose: {
    id: 'capture.cameraPurpose',
    defaultMessage: 'Recto needs the camera to photograph your work.',
  },
  importInstead: {
    id: 'capture.importInstead',
    defaultMessage: 'Import instead',
  },
  importPhotos: {id: 'capture.importPhotos', defaultMessage: 'Import photos'},
  mode: {id: 'capture.mode', defaultMessage: 'Capture mode'},
  single: {id: 'capture.single', defaultMessage: 'Single'},
  batch: {id: 'capture.batch', defaultMessage: 'Batch'},
  autoOn: {id: 'capture.autoOn', defaultMessage: 'Auto on'},
  autoOff: {id: 'capture.autoOff', defaultMessage: 'Auto off'},
  viewfinder: {id: 'capture.viewfinder', defaultMessage: 'Viewfinder'},
  focusAction: {
    id: 'capture.focusAction',
    defaultMessage: 'Focus on the center',
  },
  lockAction: {
    id: 'capture.lockAction',
    defaultMessage: 'Lock focus and exposure',
  },
  level: {id: 'capture.level', defaultMessage: 'Level'},
  tilt: {id: 'capture.tilt', defaultMessage: '{degrees, number, ::.0}°'},
  easelReadout: {
    id: 'capture.easelReadout',
    defaultMessage: 'Easel · {readout}',
  },
  tiltLabel: {id: 'capture.tiltLabel', defaultMessage: 'Tilt: {readout}'},
  setEaselHint: {
    id: 'capture.setEaselHint',
    defaultMessage: 'Sets the current angle as level, for an easel',
  },
  clearEaselHint: {
    id: 'capture.clearEaselHint',
    defaultMessage: 'Measures against a wall or table again',
  },
  easelSet: {
    id: 'capture.easelSet',
    defaultMessage:
      'This angle now counts as level. Tap the readout again to undo.',
  },
  glare: {id: 'capture.glare', defaultMessage: 'Glare'},
  focusLocked: {id: 'capture.focusLocked', defaultMessage: 'AE/AF locked'},
  lockFailed: {
    id: 'capture.lockFailed',
    defaultMessage:
      'Focus didn’t lock. Press and hold on an area with more detail.',
  },
  temperature: {
    id: 'capture.temperature',
    defaultMessage: '{whiteTemp, number, ::@@@} K',
  },
  nextWork: {id: 'capture.nextWork', defaultMessage: 'Ready for the next work'},
  histogram: {id: 'capture.histogram', defaultMessage: 'Histogram'},
  highlightsClipped: {
    id: 'capture.highlightsClipped',
    defaultMessage: 'Highlights clipped',
  },
  shadowsClipped: {
    id: 'capture.shadowsClipped',
    defaultMessage: 'Shadows clipped',
  },
  moveCloserTitle: {
    id: 'capture.moveCloserTitle',
    defaultMessage: 'Move closer',
  },
  moveCloserDescription: {
    id: 'capture.moveCloserDescription',
    defaultMessage: 'Fill the frame, with all four edges showing.',
  },
  zoomDescription: {
    id: 'capture.zoomDescription',
    defaultMessage: 'Or zoom to 2×, which keeps a small work in focus.',
  },
  stepBackTitle: {id: 'capture.stepBackTitle', defaultMessage: 'Step back'},
  stepBackDescription: {
    id: 'capture.stepBackDescription',
    defaultMessage: 'Leave a little room around all four edges.',
  },
  motionTitle: {id: 'capture.motionTitle', defaultMessage: 'Hold still'},
  motionDescription: {
    id: 'capture.motionDescription',
    defaultMessage: 'Rest your elbows, or lean the phone on something.',
  },
  glareTitle: {id: 'capture.glareTitle', defaultMessage: 'Reduce reflections'},
  glareDescription: {
    id: 'capture.glareDescription',
    defaultMessage: 'Move the lamp further to one side.',
  },
  lowLightTitle: {
    id: 'capture.lowLightTitle',
    defaultMessage: 'Add more light',
  },
  lowLightDescription: {
    id: 'capture.lowLightDescription',
    defaultMessage: 'Soft, bright light works best. Try a window.',
  },
  dismissTip: {id: 'capture.dismissTip', defaultMessage: 'Dismiss tip'},
  dismissNotice: {
    id: 'capture.dismissNotice',
    defaultMessage: 'Dismiss message',
  },
  eyedropper: {id: 'capture.eyedropper', defaultMessage: 'Set white balance'},
  eyedropperTitle: {
    id: 'capture.eyedropperTitle',
    defaultMessage: 'Tap something white or gray',
  },
  eyedropperDescription: {
    id: 'capture.eyedropperDescription',
    defaultMessage: 'A sheet of plain paper works well.',
  },
  sampleRejectedTitle: {
    id: 'capture.sampleRejectedTitle',
    defaultMessage: 'Try another spot',
  },
  sampleTooDark: {
    id: 'capture.sampleTooDark',
    defaultMessage: 'That spot is too dark. Tap something white or light gray.',
  },
  sampleClipped: {
    id: 'capture.sampleClipped',
    defaultMessage:
      'That spot is too bright. Lower the exposure, or tap a grayer spot.',
  },
  sampleNotNeutral: {
    id: 'capture.sampleNotNeutral',
    defaultMessage:
      'That spot has too much color. Tap something white or gray.',
  },
  whiteBalanceLockFailed: {
    id: 'capture.whiteBalanceLockFailed',
    defaultMessage:
      'The camera couldn’t hold its white balance. Try again, or set it after you take the photo.',
  },
  whiteBalanceLostTitle: {
    id: 'capture.whiteBalanceLostTitle',
    defaultMessage: 'White balance was reset',
  },
  whiteBalanceLostDescription: {
    id: 'capture.whiteBalanceLostDescription',
    defaultMessage:
      'The camera measured the light again. Take a new sample with the eyedropper.',
  },
  lowStorageTitle: {
    id: 'capture.lowStorageTitle',
    defaultMessage: 'Storage is almost full',
  },
  lowStorageDescription: {
    id: 'capture.lowStorageDescription',
    defaultMessage:
      'Less than 200 MB is left. Free up space so your photos can be saved.',
  },
  noSensorsTitle: {
    id: 'capture.noSensorsTitle',
    defaultMessage: 'No level on this device',
  },
  noSensorsDescription: {
    id: 'capture.noSensorsDescription',
    defaultMessage:
      'It has no motion sensors. Turn on the grid to line up the edges.',
  },
  captureFailedTitle: {
    id: 'capture.captureFailedTitle',
    defaultMessage: 'The photo wasn’t saved',
  },
  captureFailedDescription: {
    id: 'capture.captureFailedDescription',
    defaultMessage: 'Press the shutter to try again.',
  },
  exposure: {id: 'capture.exposure', defaultMessage: 'Exposure'},
  exposureEv: {
    id: 'capture.exposureEv',
    defaultMessage: '{sign}{magnitude, number, ::.0} EV',
  },
  exposureIndex: {
    id: 'capture.exposureIndex',
    defaultMessage: '{sign}{magnitude, number}',
  },
  lens: {id: 'capture.lens', defaultMessage: 'Lens'},
  zoomFactor: {
    id: 'capture.zoomFactor',
    defaultMessage: '{zoomFactor, number, ::.#}×',
  },
  shutter: {id: 'capture.shutter', defaultMessage: 'Take photo'},
  reviewBatch: {
    id: 'capture.reviewBatch',
    defaultMessage:
      '{count, plural, one {Review # photo} other {Review # photos}}',
  },
  blurredTitle: {
    id: 'capture.blurredTitle',
    defaultMessage: 'This photo looks blurred',
  },
  blurredDescription: {
    id: 'capture.blurredDescription',
    defaultMessage:
      'Hold still and tap the work to focus. For a small work, stay back and zoom to 2×.',
  },
  blurredInBatch: {
    id: 'capture.blurredInBatch',
    defaultMessage: 'The last photo looks blurred',
  },
  blurredInBatchDescription: {
    id: 'capture.blurredInBatchDescription',
    defaultMessage: 'Retake it now, or check it in the review.',
  },
  retake: {id: 'capture.retake', defaultMessage: 'Retake'},
  usePhoto: {id: 'capture.usePhoto', defaultMessage: 'Use photo'},
  settings: {id: 'capture.settings', defaultMessage: 'Capture settings'},
  autoCapture: {id: 'capture.autoCapture', defaultMessage: 'Auto-capture'},
  autoCaptureDescription: {
    id: 'capture.autoCaptureDescription',
    defaultMessage: 'Shoots when steady and level',
  },
  tips: {id: 'capture.tips', defaultMessage: 'Tips'},
  tipsDescription: {
    id: 'capture.tipsDescription',
    defaultMessage: 'One suggestion at a time while you frame',
  },
  grid: {id: 'capture.grid', defaultMessage: 'Grid'},
  sessionWhiteBalance: {
    id: 'capture.sessionWhiteBalance',
    defaultMessage: 'Session white balance',
  },
  whiteBalanceValue: {
    id: 'capture.whiteBalanceValue',
    defaultMessage:
      '{whiteTemp, number, ::@@@} K, tint {sign}{magnitude, number}',
  },
  whiteBalanceAutomatic: {
    id: 'capture.whiteBalanceAutomatic',
    defaultMessage: 'Automatic. Set it with the eyedropper.',
  },
  reset: {id: 'capture.reset', defaultMessage: 'Reset'},
  resetWhiteBalance: {
    id: 'capture.resetWhiteBalance',
    defaultMessage: 'Reset session white balance',
  },
} satisfies MessageTable;
