import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  newTitle: {id: 'presetForm.newTitle', defaultMessage: 'New preset'},
  editTitle: {id: 'presetForm.editTitle', defaultMessage: 'Edit preset'},
  name: {id: 'presetForm.name', defaultMessage: 'Preset name'},
  nameExample: {
    id: 'presetForm.nameExample',
    defaultMessage: 'e.g. Small oils',
  },
  fieldsHint: {
    id: 'presetForm.fieldsHint',
    defaultMessage: 'A preset sets only the fields that you fill in.',
  },
  saved: {id: 'presetForm.saved', defaultMessage: 'Preset saved'},
  delete: {id: 'presetForm.delete', defaultMessage: 'Delete preset'},
  deleteTitle: {
    id: 'presetForm.deleteTitle',
    defaultMessage: 'Delete “{name}”?',
  },
  deleteDescription: {
    id: 'presetForm.deleteDescription',
    defaultMessage: 'Works that you applied it to keep their details.',
  },
} satisfies MessageTable;
