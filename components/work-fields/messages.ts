import type {MessageTable} from '../../i18n/MessageTable';

export const fieldMessages = {
  title: {id: 'workField.title', defaultMessage: 'Title'},
  artist: {id: 'workField.artist', defaultMessage: 'Artist'},
  year: {id: 'workField.year', defaultMessage: 'Year'},
  medium: {id: 'workField.medium', defaultMessage: 'Medium'},
  height: {id: 'workField.height', defaultMessage: 'Height'},
  width: {id: 'workField.width', defaultMessage: 'Width'},
  depth: {id: 'workField.depth', defaultMessage: 'Depth'},
  unit: {id: 'workField.unit', defaultMessage: 'Unit'},
  inventoryNumber: {
    id: 'workField.inventoryNumber',
    defaultMessage: 'Inventory number',
  },
  status: {id: 'workField.status', defaultMessage: 'Status'},
  tags: {id: 'workField.tags', defaultMessage: 'Tags'},
  collections: {id: 'workField.collections', defaultMessage: 'Collections'},
  notes: {id: 'workField.notes', defaultMessage: 'Notes'},
  price: {id: 'workField.price', defaultMessage: 'Price'},
  currency: {id: 'workField.currency', defaultMessage: 'Currency'},
  location: {id: 'workField.location', defaultMessage: 'Location'},
  edition: {id: 'workField.edition', defaultMessage: 'Edition'},
  inscriptions: {id: 'workField.inscriptions', defaultMessage: 'Inscriptions'},
} satisfies MessageTable;

export const messages = {
  unitValue: {id: 'workFields.unitValue', defaultMessage: 'Unit: {unit}'},
  addTag: {id: 'workFields.addTag', defaultMessage: 'Add tag'},
  removeTag: {id: 'workFields.removeTag', defaultMessage: 'Remove tag {tag}'},
  useSuggestion: {
    id: 'workFields.useSuggestion',
    defaultMessage: 'Use {suggestion}',
  },
  notesHint: {
    id: 'workFields.notesHint',
    defaultMessage: 'Private. A document prints them only if you ask.',
  },
  moreDetails: {id: 'workFields.moreDetails', defaultMessage: 'More details'},
  moreDetailsDescription: {
    id: 'workFields.moreDetailsDescription',
    defaultMessage: 'Price, location, edition and inscriptions',
  },
  editionPlaceholder: {
    id: 'workFields.editionPlaceholder',
    defaultMessage: 'Such as 3/25',
  },
  inscriptionsPlaceholder: {
    id: 'workFields.inscriptionsPlaceholder',
    defaultMessage: 'Signatures, stamps and labels',
  },
  invalidLength: {
    id: 'workFields.invalidLength',
    defaultMessage: 'Enter a length such as 29.7 or 11 3/4.',
  },
  invalidCurrency: {
    id: 'workFields.invalidCurrency',
    defaultMessage: 'Enter a three-letter code, such as USD or EUR.',
  },
  mismatchTitle: {
    id: 'workFields.mismatchTitle',
    defaultMessage:
      '{count, plural, one {The dimensions don’t match the photo} other {The dimensions don’t match # photos}}',
  },
  mismatchDescription: {
    id: 'workFields.mismatchDescription',
    defaultMessage:
      '{count, plural, one {At {dimensions}, the image} other {These images}} would be stretched. Check your measurements, or choose below.',
  },
  photoShape: {id: 'workFields.photoShape', defaultMessage: 'As photographed'},
  swap: {id: 'workFields.swap', defaultMessage: 'Swap height and width'},
  swapDescription: {
    id: 'workFields.swapDescription',
    defaultMessage: 'Saves {dimensions}',
  },
  swapSomeDescription: {
    id: 'workFields.swapSomeDescription',
    defaultMessage:
      'Only for the {count, plural, one {work} other {# works}} where that fits. No image is stretched.',
  },
  keepProportions: {
    id: 'workFields.keepProportions',
    defaultMessage: 'Keep the photo’s proportions',
  },
  keepProportionsDescription: {
    id: 'workFields.keepProportionsDescription',
    defaultMessage: 'Saves the dimensions without stretching',
  },
  applyDimensions: {
    id: 'workFields.applyDimensions',
    defaultMessage: 'Apply the dimensions',
  },
  applyDimensionsDescription: {
    id: 'workFields.applyDimensionsDescription',
    defaultMessage:
      'Stretches the {count, plural, one {image} other {# images}} to match',
  },
  rendering: {
    id: 'workFields.rendering',
    defaultMessage:
      'Matching the {count, plural, one {image} other {images}} to the dimensions',
  },
  saveFailed: {
    id: 'workFields.saveFailed',
    defaultMessage:
      'The details weren’t saved. What you typed is still here, so try again.',
  },
  renderFailed: {
    id: 'workFields.renderFailed',
    defaultMessage: 'The details are saved, but an image wasn’t updated',
  },
  skipRendering: {
    id: 'workFields.skipRendering',
    defaultMessage: 'Leave it as it is',
  },
} satisfies MessageTable;
