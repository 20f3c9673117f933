import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  unsavedTitle: {
    id: 'pendingCaptures.unsavedTitle',
    defaultMessage:
      '{count, plural, one {# photo isn’t} other {# photos aren’t}} saved yet',
  },
  bannerTitle: {
    id: 'pendingCaptures.bannerTitle',
    defaultMessage:
      '{count, plural, one {# unsaved photo} other {# unsaved photos}}',
  },
  bannerDescription: {
    id: 'pendingCaptures.bannerDescription',
    defaultMessage: 'Pick up where you left off.',
  },
  bannerOtherPhotos: {
    id: 'pendingCaptures.bannerOtherPhotos',
    defaultMessage:
      '{count, plural, one {# more is} other {# more are}} waiting from earlier.',
  },
  resume: {id: 'pendingCaptures.resume', defaultMessage: 'Resume'},
  keep: {id: 'pendingCaptures.keep', defaultMessage: 'Keep for later'},
  keepDescription: {
    id: 'pendingCaptures.keepDescription',
    defaultMessage: 'Resume from the Library, with your edits',
  },
  discardCurrent: {
    id: 'pendingCaptures.discardCurrent',
    defaultMessage: 'Discard this photo',
  },
  discardAll: {
    id: 'pendingCaptures.discardAll',
    defaultMessage:
      '{count, plural, one {Discard photo} =2 {Discard both photos} other {Discard all # photos}}',
  },
  discardTitle: {
    id: 'pendingCaptures.discardTitle',
    defaultMessage:
      '{count, plural, one {Discard this photo?} other {Discard # photos?}}',
  },
  discardCaptured: {
    id: 'pendingCaptures.discardCaptured',
    defaultMessage:
      '{count, plural, one {It was} other {They were}} taken in Recto, so there is no other copy. This can’t be undone.',
  },
  discardImported: {
    id: 'pendingCaptures.discardImported',
    defaultMessage:
      'Your edits will be lost. {count, plural, one {The original stays} other {The originals stay}} in your photo library.',
  },
  addedToWork: {
    id: 'pendingCaptures.addedToWork',
    defaultMessage:
      '{count, plural, one {Photo} other {# photos}} added to the work',
  },
} satisfies MessageTable;
