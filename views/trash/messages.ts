import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'trash.title', defaultMessage: 'Trash'},
  description: {
    id: 'trash.description',
    defaultMessage: 'Works are removed for good after 30 days.',
  },
  emptyTitle: {id: 'trash.emptyTitle', defaultMessage: 'The trash is empty'},
  emptyDescription: {
    id: 'trash.emptyDescription',
    defaultMessage:
      'A work that you delete waits here for 30 days, in case you change your mind.',
  },
  daysLeft: {
    id: 'trash.daysLeft',
    defaultMessage: '{count, plural, one {# day} other {# days}} left',
  },
  restore: {id: 'trash.restore', defaultMessage: 'Restore'},
  restoreWork: {id: 'trash.restoreWork', defaultMessage: 'Restore {title}'},
  restored: {
    id: 'trash.restored',
    defaultMessage: '“{title}” is back in your library',
  },
  emptyTrash: {id: 'trash.emptyTrash', defaultMessage: 'Empty'},
  purgeWork: {id: 'trash.purgeWork', defaultMessage: 'Delete {title} for good'},
  purgeTitle: {
    id: 'trash.purgeTitle',
    defaultMessage:
      '{count, plural, one {Delete “{title}”} other {Delete # works}} for good?',
  },
  purgeDescription: {
    id: 'trash.purgeDescription',
    defaultMessage:
      'Photos, stages, certificates and other documents are removed too. This can’t be undone.',
  },
  purging: {id: 'trash.purging', defaultMessage: 'Deleting for good'},
  purge: {id: 'trash.purge', defaultMessage: 'Delete for good'},
} satisfies MessageTable;
