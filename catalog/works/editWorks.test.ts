import fc from 'fast-check';
import {
  addWork,
  createTestCatalog,
  createTestClock,
} from '../../test/createTestCatalog';
import {runTransaction} from '../database/runTransaction';
import {DuplicateInventoryNumberError} from '../errors';
import {saveRecord} from '../records/writeRecords';
import {trashWorks} from '../trash/trash';
import {InvalidFieldsError} from '../validation';
import {editWorks, getChangedFields} from './editWorks';
import {suggestInventoryNumbers} from './inventoryNumbers';
import {listWorkDetails} from './workDetails';
import {EMPTY_WORK_FIELDS} from './workFieldsSchema';

let catalog;

beforeEach(async () => {
  catalog = await createTestCatalog();
});

async function addWorks(...fieldSets) {
  const workIds = [];
  for (const fields of fieldSets) {
    workIds.push((await addWork(catalog, fields)).work.id);
  }
  return workIds;
}

async function getWorks(workIds) {
  const details = await listWorkDetails(catalog, workIds);
  return details.map(({work}) => work);
}

describe('editing', () => {
  it('stores every field as entered', async () => {
    const fields = {
      title: `Łódź'); DROP TABLE works; --`,
      artist: '葛飾北斎',
      medium: 'Woodblock print',
      year: 1831,
      height: 25.7,
      width: 37.9,
      depth: 0.125,
      unit: 'in',
      notes: 'First line\nSecond line 🌊',
      tags: ['sea', '"blue"'],
      status: 'for_sale',
      inventoryNumber: '007',
      price: 1200.5,
      currency: 'EUR',
      location: 'Drawer 2',
      edition: '3/25',
      inscriptions: 'Signed',
    };

    const workIds = await addWorks(fields);

    expect(await getWorks(workIds)).toMatchObject([fields]);
  });

  it.each([
    ['a NUL character', 'Blue\0 Hour', 'Blue Hour'],
    ['a lone low surrogate', 'Blue\udf0a 🌊', 'Blue 🌊'],
    ['a lone high surrogate', `${'x'.repeat(199)}\ud83c`, 'x'.repeat(199)],
  ])('keeps the rest of a title with %s', async (_name, title, expected) => {
    const workIds = await addWorks({title});

    expect(await getWorks(workIds)).toMatchObject([{title: expected}]);
  });

  it('keeps the fields that an edit leaves out', async () => {
    const workIds = await addWorks({title: 'Iris', year: 1889, tags: ['oil']});

    await editWorks(catalog, {
      workIds,
      fields: {status: 'sold', year: undefined},
    });

    expect(await getWorks(workIds)).toMatchObject([
      {title: 'Iris', year: 1889, tags: ['oil'], status: 'sold'},
    ]);
  });

  it('replaces a blank title with "Untitled" and the date', async () => {
    catalog = await createTestCatalog({
      clock: createTestClock('2024-03-05T12:00'),
    });
    const workIds = await addWorks({title: 'Iris'});

    await editWorks(catalog, {workIds, fields: {title: '  '}});

    expect(await getWorks(workIds)).toMatchObject([
      {title: 'Untitled Mar 5, 2024'},
    ]);
  });

  it('does not write a work that an edit leaves unchanged', async () => {
    const {work} = await addWork(catalog, {title: 'Iris'});

    await editWorks(catalog, {workIds: [work.id], fields: {title: 'Iris '}});

    expect(await getWorks([work.id])).toEqual([work]);
  });

  it('adds tags to those that each work has', async () => {
    const workIds = await addWorks({tags: ['Oil']}, {tags: ['ink']});

    await editWorks(catalog, {workIds, addedTags: ['oil']});

    expect(await getWorks(workIds)).toMatchObject([
      {tags: ['Oil']},
      {tags: ['ink', 'oil']},
    ]);
  });

  it('edits no work if one of them would become invalid', async () => {
    const tags = Array.from({length: 30}, (_, index) => `tag ${index}`);
    const workIds = await addWorks({}, {tags});

    const edit = editWorks(catalog, {workIds, addedTags: ['oil']});

    await expect(edit).rejects.toThrow(InvalidFieldsError);
    expect(await getWorks(workIds)).toMatchObject([{tags: []}, {tags}]);
  });

  it('finds the changed fields of a form', () => {
    const initialFields = {...EMPTY_WORK_FIELDS, year: 1889, tags: ['oil']};
    const editedFields = {...EMPTY_WORK_FIELDS, title: 'Iris', tags: ['oil']};

    expect(getChangedFields(initialFields, editedFields)).toEqual({
      title: 'Iris',
      year: null,
    });
  });

  it('returns details in the requested order, without unknown IDs', async () => {
    const [firstId, secondId] = await addWorks({}, {});

    expect(await getWorks([secondId, 'unknown', firstId])).toMatchObject([
      {id: secondId},
      {id: firstId},
    ]);
  });
});

describe('inventory numbers', () => {
  it('rejects a duplicate, naming the other work and the next free number', async () => {
    await addWorks({title: 'Iris', inventoryNumber: 'INV-2024-0001'});

    const edit = addWorks({inventoryNumber: 'inv-2024-0001 '});

    await expect(edit).rejects.toThrow(DuplicateInventoryNumberError);
    await expect(edit).rejects.toMatchObject({
      clash: {otherWorkTitle: 'Iris', nextInventoryNumber: 'INV-2024-0002'},
    });
  });

  it.each([
    ['en dashes', 'INV–2024–0001'],
    ['non-breaking hyphens', 'INV\u20112024\u20110001'],
    ['a zero-width space', 'INV-2024-0001\u200b'],
    ['direction marks', '\u202aINV-2024-0001\u202c'],
  ])('rejects a duplicate pasted with %s', async (_name, inventoryNumber) => {
    await addWorks({inventoryNumber: 'INV-2024-0001'});

    await expect(addWorks({inventoryNumber})).rejects.toThrow(
      DuplicateInventoryNumberError,
    );
  });

  it('gives a number to only one of two concurrent edits', async () => {
    const workIds = await addWorks({}, {});

    const results = await Promise.allSettled(
      workIds.map(id =>
        editWorks(catalog, {workIds: [id], fields: {inventoryNumber: 'A1'}}),
      ),
    );

    expect(results.map(result => result.status)).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });

  it('marks duplicates from sync as conflicts, and still edits their other fields', async () => {
    const {work} = await addWork(catalog, {inventoryNumber: 'A1'});
    await runTransaction(catalog, transaction =>
      saveRecord(transaction, 'work', {...work, id: 'pulled'}),
    );

    await editWorks(catalog, {workIds: [work.id], fields: {title: 'Iris'}});

    expect(await getWorks([work.id, 'pulled'])).toMatchObject([
      {title: 'Iris', syncState: 'conflict'},
      {syncState: 'conflict'},
    ]);
  });

  it.each([
    [null, 'INV-2024-0001'],
    ['inv-2024-0041', 'INV-2024-0042'],
    ['INV-2024-9999', 'INV-2024-10000'],
    ['INV-2024-7b', 'INV-2024-0001'],
    [`INV-2024-${'9'.repeat(20)}`, 'INV-2024-0001'],
  ])('after %s suggests %s', async (inventoryNumber, expected) => {
    await addWorks({inventoryNumber});

    expect(await suggestInventoryNumbers(catalog, 1)).toEqual([expected]);
  });

  it('starts again at 0001 at the local new year', async () => {
    catalog = await createTestCatalog({
      clock: createTestClock('2024-12-31T23:59'),
    });
    await addWorks({inventoryNumber: 'INV-2024-0041'});

    catalog.clock.advance(60_000);

    expect(await suggestInventoryNumbers(catalog, 1)).toEqual([
      'INV-2025-0001',
    ]);
  });

  it('does not suggest the number of a work in the trash', async () => {
    await trashWorks(
      catalog,
      await addWorks({inventoryNumber: 'INV-2024-0001'}),
    );

    expect(await suggestInventoryNumbers(catalog, 1)).toEqual([
      'INV-2024-0002',
    ]);
  });

  it('assigns consecutive numbers to the works that have none', async () => {
    const workIds = await addWorks({}, {inventoryNumber: 'INV-2024-0007'}, {});

    await editWorks(catalog, {workIds, assignsInventoryNumbers: true});

    const works = await getWorks(workIds);
    expect(works.map(work => work.inventoryNumber)).toEqual([
      'INV-2024-0008',
      'INV-2024-0007',
      'INV-2024-0009',
    ]);
  });

  it("continues the current year's highest number among any others", async () => {
    const {work} = await addWork(catalog);
    const usedNumber = fc.record({
      year: fc.integer({min: 2023, max: 2025}),
      sequence: fc.nat(20000),
    });

    const property = fc.asyncProperty(
      fc.array(usedNumber, {minLength: 5, maxLength: 5}),
      async usedNumbers => {
        await runTransaction(catalog, async transaction => {
          for (const [index, {year, sequence}] of usedNumbers.entries()) {
            await saveRecord(transaction, 'work', {
              ...work,
              id: `work-${index}`,
              inventoryNumber: `INV-${year}-${sequence}`,
            });
          }
        });

        const [suggestion] = await suggestInventoryNumbers(catalog, 1);

        const sequences = usedNumbers
          .filter(({year}) => year === 2024)
          .map(({sequence}) => sequence);
        expect(Number(suggestion.replace('INV-2024-', ''))).toBe(
          Math.max(0, ...sequences) + 1,
        );
      },
    );
    await fc.assert(property, {seed: 1});
  });
});
