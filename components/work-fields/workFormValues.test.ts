import {EMPTY_WORK_FIELDS} from '../../catalog/works/workFieldsSchema';
import {
  applyPreset,
  getFilledFields,
  getPartialFormValues,
} from './workFormValues';

describe('getFilledFields', () => {
  it.each([
    ['a unit and currency alone', {unit: 'in', currency: 'EUR'}, {}],
    ['a length', {depth: 2}, {depth: 2, unit: 'cm'}],
    ['a price of zero', {price: 0}, {price: 0, currency: 'USD'}],
    ['the default status', {status: 'draft'}, {status: 'draft'}],
  ])('handles %s', (_name, enteredFields, expectedFields) => {
    const values = getPartialFormValues(enteredFields);

    const fields = getFilledFields(values, {
      ...EMPTY_WORK_FIELDS,
      ...enteredFields,
    });

    expect(fields).toEqual(expectedFields);
  });
});

describe('applyPreset', () => {
  it('replaces only the fields that the preset sets', () => {
    const values = getPartialFormValues({title: 'Iris', medium: 'Ink'});

    expect(applyPreset(values, {medium: 'Oil', year: 2020})).toEqual({
      ...values,
      medium: 'Oil',
      year: '2020',
    });
  });

  it('adds the tags of the preset', () => {
    const values = getPartialFormValues({tags: ['Blue']});

    expect(applyPreset(values, {tags: ['blue', 'print']}).tags).toEqual([
      'Blue',
      'print',
    ]);
  });

  it('takes the unit of a preset that replaces every typed length', () => {
    const values = getPartialFormValues({height: 60, unit: 'cm'});

    expect(applyPreset(values, {height: 11.75, unit: 'in'})).toMatchObject({
      height: '11 ¾',
      unit: 'in',
    });
  });

  it('converts the lengths of the preset when a typed length stays', () => {
    const values = getPartialFormValues({height: 60, unit: 'cm'});

    expect(applyPreset(values, {depth: 1, unit: 'in'})).toMatchObject({
      height: '60',
      depth: '2.54',
      unit: 'cm',
    });
  });
});
