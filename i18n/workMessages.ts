import type {MessageTable} from './MessageTable';

export const statusMessages = {
  draft: {id: 'status.draft', defaultMessage: 'Draft'},
  in_progress: {id: 'status.in_progress', defaultMessage: 'In progress'},
  finished: {id: 'status.finished', defaultMessage: 'Finished'},
  for_sale: {id: 'status.for_sale', defaultMessage: 'For sale'},
  sold: {id: 'status.sold', defaultMessage: 'Sold'},
  gifted: {id: 'status.gifted', defaultMessage: 'Gifted'},
  archived: {id: 'status.archived', defaultMessage: 'Archived'},
} satisfies MessageTable;

export const unitMessages = {
  cm: {id: 'unit.cm', defaultMessage: 'Centimeters'},
  in: {id: 'unit.in', defaultMessage: 'Inches'},
  mm: {id: 'unit.mm', defaultMessage: 'Millimeters'},
} satisfies MessageTable;
