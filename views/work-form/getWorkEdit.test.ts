import {EMPTY_WORK_FIELDS} from '../../catalog/works/workFieldsSchema';
import {getWorkEdit} from './getWorkEdit';

const INITIAL = {
  fields: {...EMPTY_WORK_FIELDS, title: 'Iris', height: 30, width: 40},
  collectionIds: ['kept', 'removed'],
};

it.each([
  ['only a changed field', {year: 2020}, {year: 2020}],
  [
    'a new unit with the lengths as they are shown',
    {unit: 'in'},
    {unit: 'in', height: 30, width: 40, depth: null},
  ],
  ['a price with its currency', {price: 90}, {price: 90, currency: 'USD'}],
  ['no currency without a price', {currency: 'EUR'}, {}],
])('saves %s', (_name, editedFields, expectedFields) => {
  const edited = {...INITIAL, fields: {...INITIAL.fields, ...editedFields}};

  expect(getWorkEdit('work', INITIAL, edited).fields).toEqual(expectedFields);
});

it('lists the added and the removed collections', () => {
  const edited = {...INITIAL, collectionIds: ['kept', 'added']};

  expect(getWorkEdit('work', INITIAL, edited)).toMatchObject({
    addedCollectionIds: ['added'],
    removedCollectionIds: ['removed'],
  });
});
