import type {MessageTable} from '../../i18n/MessageTable';

export const fieldMessages = {
  title: {id: 'syncField.title', defaultMessage: 'Title'},
  artist: {id: 'syncField.artist', defaultMessage: 'Artist'},
  medium: {id: 'syncField.medium', defaultMessage: 'Medium'},
  year: {id: 'syncField.year', defaultMessage: 'Year'},
  dimensions: {id: 'syncField.dimensions', defaultMessage: 'Dimensions'},
  status: {id: 'syncField.status', defaultMessage: 'Status'},
  inventoryNumber: {
    id: 'syncField.inventoryNumber',
    defaultMessage: 'Inventory number',
  },
  price: {id: 'syncField.price', defaultMessage: 'Price'},
  location: {id: 'syncField.location', defaultMessage: 'Location'},
  edition: {id: 'syncField.edition', defaultMessage: 'Edition'},
  inscriptions: {id: 'syncField.inscriptions', defaultMessage: 'Inscriptions'},
  tags: {id: 'syncField.tags', defaultMessage: 'Tags'},
  notes: {id: 'syncField.notes', defaultMessage: 'Notes'},
} satisfies MessageTable;
