import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  interruptedTitle: {
    id: 'cameraStatus.interruptedTitle',
    defaultMessage: 'Camera paused',
  },
  interruptedDescription: {
    id: 'cameraStatus.interruptedDescription',
    defaultMessage:
      'A call or another app is using the camera. It will come back on its own.',
  },
  cameraFailedTitle: {
    id: 'cameraStatus.cameraFailedTitle',
    defaultMessage: 'The camera didn’t start',
  },
  cameraFailedDescription: {
    id: 'cameraStatus.cameraFailedDescription',
    defaultMessage: 'Close other apps that use the camera, then try again.',
  },
  cameraStarting: {
    id: 'cameraStatus.cameraStarting',
    defaultMessage: 'Starting the camera',
  },
} satisfies MessageTable;
