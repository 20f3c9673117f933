import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'restoreArchive.title', defaultMessage: 'Restore from a ZIP'},
  description: {
    id: 'restoreArchive.description',
    defaultMessage:
      'Choose a ZIP exported from Recto. You’ll see what it adds first, and newer work is kept.',
  },
  chooseFile: {
    id: 'restoreArchive.chooseFile',
    defaultMessage: 'Choose a file',
  },
  chooseAnotherFile: {
    id: 'restoreArchive.chooseAnotherFile',
    defaultMessage: 'Choose another file',
  },
  checking: {id: 'restoreArchive.checking', defaultMessage: 'Checking the ZIP'},
  checkingDescription: {
    id: 'restoreArchive.checkingDescription',
    defaultMessage: 'Making sure that every photo is intact.',
  },
  failedTitle: {
    id: 'restoreArchive.failedTitle',
    defaultMessage: 'Nothing was restored',
  },
  summaryTitle: {
    id: 'restoreArchive.summaryTitle',
    defaultMessage: 'Ready to restore',
  },
  upToDateTitle: {
    id: 'restoreArchive.upToDateTitle',
    defaultMessage: 'Nothing to add',
  },
  exportedAt: {
    id: 'restoreArchive.exportedAt',
    defaultMessage: 'This ZIP was exported on {date, date, long}.',
  },
  restore: {id: 'restoreArchive.restore', defaultMessage: 'Restore'},
  restoring: {
    id: 'restoreArchive.restoring',
    defaultMessage: 'Restoring your library',
  },
  restoringDescription: {
    id: 'restoreArchive.restoringDescription',
    defaultMessage: 'Keep Recto open until this is done.',
  },
} satisfies MessageTable;

export const countMessages = {
  newWorks: {id: 'restoreArchive.count.newWorks', defaultMessage: 'New works'},
  updatedWorks: {
    id: 'restoreArchive.count.updatedWorks',
    defaultMessage: 'Works that are newer in the ZIP',
  },
  photos: {id: 'restoreArchive.count.photos', defaultMessage: 'Photos'},
  collections: {
    id: 'restoreArchive.count.collections',
    defaultMessage: 'Collections',
  },
  certificates: {
    id: 'restoreArchive.count.certificates',
    defaultMessage: 'Certificates',
  },
  presets: {id: 'restoreArchive.count.presets', defaultMessage: 'Presets'},
  unchangedWorks: {
    id: 'restoreArchive.count.unchangedWorks',
    defaultMessage: 'Works kept as they are',
  },
} satisfies MessageTable;
