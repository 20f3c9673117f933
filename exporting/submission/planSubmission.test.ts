import {getFieldErrors, parseFields} from '../../catalog/validation';
import {EMPTY_WORK_FIELDS} from '../../catalog/works/workFieldsSchema';
import {planSubmission} from './planSubmission';
import {
  DEFAULT_SUBMISSION_SETTINGS,
  submissionSettingsSchema,
} from './submissionSettings';

const WORK = {
  ...EMPTY_WORK_FIELDS,
  artist: 'Zoë Müller',
  title: 'Blue Hour',
  year: 2024,
};

function planWorks(fieldsList, settings = {}) {
  const works = fieldsList.map(fields => ({
    work: {...WORK, ...fields},
    currentVersion: null,
  }));
  return planSubmission(works, {...DEFAULT_SUBMISSION_SETTINGS, ...settings});
}

function getFileName(fields, settings) {
  return planWorks([fields], settings)[0].fileName;
}

describe('file names', () => {
  it.each([
    ['{last}{first}{number}', 'MullerZoe01.jpg'],
    ['{number} {first}_{last}', '01 Zoe_Muller.jpg'],
    ['{Last}-{ TITLE }-{year}.JPEG', 'Muller-Blue Hour-2024.jpg'],
    ['{last}_{medium}_{number}_{medium}', 'Muller_01.jpg'],
    ['{medium}', '01.jpg'],
    ['../{number}', '01.jpg'],
  ])('follow the pattern %s', (namePattern, expected) => {
    expect(getFileName({}, {namePattern})).toBe(expected);
  });

  it.each([
    ['Vincent van Gogh', 'vanGoghVincent01.jpg'],
    ['Cassatt, Mary', 'CassattMary01.jpg'],
    ['John Singer Sargent', 'SargentJohn01.jpg'],
    ['Hans Holbein, Jr.', 'HolbeinHans01.jpg'],
    ['Hokusai', 'Hokusai01.jpg'],
    ['Илья Репин', 'RepinIlya01.jpg'],
    ['葛飾 北斎', '01.jpg'],
    ['', '01.jpg'],
  ])('name a work by %j as %s', (artist, expected) => {
    expect(getFileName({artist})).toBe(expected);
  });

  it('keep accents when ASCII is not required', () => {
    expect(getFileName({}, {isAsciiOnly: false})).toBe('MüllerZoë01.jpg');
  });

  it('are unique ignoring case when the pattern has no number', () => {
    const entries = planWorks([{title: 'Iris'}, {title: 'ÍRIS'}], {
      namePattern: '{title}',
    });

    expect(entries.map(({fileName}) => fileName)).toEqual([
      'Iris.jpg',
      'IRIS-2.jpg',
    ]);
  });

  it('sort in order for 100 works', () => {
    const names = planWorks(Array(100).fill({})).map(({fileName}) => fileName);

    expect([...names].sort()).toEqual(names);
  });
});

describe('anonymous mode', () => {
  it.each(['{last}_{first}_{number}', 'Muller_zoë_{number}'])(
    'removes the name from the pattern %s',
    namePattern => {
      expect(getFileName({}, {namePattern, isAnonymous: true})).toBe('01.jpg');
    },
  );

  it.each([
    ['Zoë Müller', 'Portrait of Zoë Müller', 'Portrait of the artist'],
    ['Zoë Müller', 'Zoe Muller at 30', 'the artist at 30'],
    ['Zoë Müller', 'Zoe\u0308\u00a0Mu\u0308ller at 30', 'the artist at 30'],
    ['Cassatt, Mary', 'Mary Cassatt at 30', 'the artist at 30'],
    ['葛飾 北斎', '葛飾北斎 at 30', 'the artist at 30'],
    ['Al Green', 'Royal Greenhouse', 'Royal Greenhouse'],
    ['Rose', 'Rose Garden', 'Rose Garden'],
  ])('gives a work by %s titled %j the title %j', (artist, title, expected) => {
    const [{work}] = planWorks([{artist, title}], {isAnonymous: true});

    expect(work.title).toBe(expected);
  });

  it('removes a family name that the pattern spells without its space', () => {
    const settings = {namePattern: 'vanGogh_{number}', isAnonymous: true};

    expect(getFileName({artist: 'Vincent van Gogh'}, settings)).toBe('01.jpg');
  });

  it('removes the name from the medium', () => {
    const [{work}] = planWorks([{medium: 'Linocut printed by Zoë Müller'}], {
      isAnonymous: true,
    });

    expect(work.medium).toBe('Linocut printed by the artist');
  });
});

describe('settings', () => {
  it.each([
    ['longEdgePx', '1,920', 1920],
    ['longEdgePx', ' 3000 px', 3000],
    ['sizeCapMb', '1,8', 1.8],
    ['sizeCapMb', '5MB', 5],
    ['sizeCapMb', '500 KB', 0.5],
  ])('read %s typed as %j', (field, text, expected) => {
    const settings = parseFields(submissionSettingsSchema, {
      ...DEFAULT_SUBMISSION_SETTINGS,
      [field]: text,
    });

    expect(settings[field]).toBe(expected);
  });

  it.each([
    ['longEdgePx', ''],
    ['longEdgePx', '1920.5'],
    ['longEdgePx', '9000'],
    ['sizeCapMb', '0'],
    ['sizeCapMb', 'small'],
    ['namePattern', ' '],
    ['namePattern', '{surname}{number}'],
    ['namePattern', '{last'],
  ])('reject %s typed as %j', (field, text) => {
    const errors = getFieldErrors(submissionSettingsSchema, {
      ...DEFAULT_SUBMISSION_SETTINGS,
      [field]: text,
    });

    expect(Object.keys(errors)).toEqual([field]);
  });
});
