import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  requestTitle: {
    id: 'cameraAccess.requestTitle',
    defaultMessage: 'Allow camera access',
  },
  requestDescription: {
    id: 'cameraAccess.requestDescription',
    defaultMessage: '{purpose} Your phone will ask for permission next.',
  },
  request: {id: 'cameraAccess.request', defaultMessage: 'Continue'},
  blockedTitle: {
    id: 'cameraAccess.blockedTitle',
    defaultMessage: 'Camera access is off',
  },
  blockedDescription: {
    id: 'cameraAccess.blockedDescription',
    defaultMessage: '{purpose} You can turn it on in your phone’s settings.',
  },
  unavailableTitle: {
    id: 'cameraAccess.unavailableTitle',
    defaultMessage: 'No camera found',
  },
  unavailableDescription: {
    id: 'cameraAccess.unavailableDescription',
    defaultMessage: '{purpose} This device has no rear camera that it can use.',
  },
} satisfies MessageTable;
