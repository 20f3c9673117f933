import fc from 'fast-check';
import {addWork, createTestCatalog} from '../../test/createTestCatalog';
import {runTransaction} from '../database/runTransaction';
import {normalizeSearchText} from '../normalizeText';
import {saveRecord} from '../records/writeRecords';
import {editWorks} from '../works/editWorks';
import {countWorks, listWorkIds, listWorks} from './listWorks';

fc.configureGlobal({seed: 1});

let catalog;

beforeEach(async () => {
  catalog = await createTestCatalog();
});

async function listTitles(query) {
  const {tiles} = await listWorks(catalog, {sort: 'title', ...query});
  return tiles.map(tile => tile.title);
}

describe('search', () => {
  it.each([
    [{tags: ['botanical']}, 'BOTAN'],
    [{title: 'Été à Łódź'}, 'ete lodz'],
    [{title: 'Ete'}, 'ÉTÉ'],
    [{title: 'Straße'}, 'STRASSE'],
    [{title: 'Οδυσσέας'}, 'ΟΔΥΣ'],
    [{title: 'Mother’s garden'}, "mother's"],
    [{title: '神奈川沖浪裏'}, '浪'],
    [{artist: 'Hammershøi'}, 'hammershoi'],
    [{medium: 'Water\u00adcolor'}, 'watercolor'],
    [{medium: '100% cotton'}, '0%'],
    [{notes: 'Lent to\nthe museum'}, 'museum'],
    [{inventoryNumber: 'INV-2024-0042'}, '0042'],
    [{title: 'Iris', medium: 'Oil'}, ' oil  iris '],
  ])('finds %j by "%s"', async (fields, search) => {
    const {work} = await addWork(catalog, fields);
    await addWork(catalog);

    expect(await listWorkIds(catalog, {sort: 'title', search})).toEqual([
      work.id,
    ]);
  });

  it.each(['%', '_', "' OR 1=1 --", 'iris rose', 'irisoil'])(
    'does not find an oil titled Iris by "%s"',
    async search => {
      await addWork(catalog, {title: 'Iris', medium: 'Oil'});

      expect(await listTitles({search})).toEqual([]);
    },
  );

  it('no longer finds a work by its previous title', async () => {
    const {work} = await addWork(catalog, {title: 'Iris'});

    await editWorks(catalog, {workIds: [work.id], fields: {title: 'Rose'}});

    expect(await listTitles({search: 'iris'})).toEqual([]);
  });

  it('finds a title by any of its parts in upper case and decomposed', async () => {
    const {work} = await addWork(catalog);
    const text = fc.string({
      unit: fc.constantFrom(...'aZéÅßłøıİσςЖй浪🌊%_\'"\\ 1'),
    });

    await fc.assert(
      fc.asyncProperty(text, text, text, async (prefix, part, suffix) => {
        await editWorks(catalog, {
          workIds: [work.id],
          fields: {title: prefix + part + suffix},
        });

        const search = part.toUpperCase().normalize('NFD');
        expect(await countWorks(catalog, {search})).toBe(1);
      }),
    );
  });

  it('leaves normalized text unchanged', () => {
    fc.assert(
      fc.property(fc.string({unit: 'grapheme'}), text => {
        const normalizedText = normalizeSearchText(text);

        expect(normalizeSearchText(normalizedText)).toBe(normalizedText);
      }),
    );
  });
});

describe('order', () => {
  it('puts the most recently edited work first', async () => {
    const {work} = await addWork(catalog, {title: 'First'});
    await addWork(catalog, {title: 'Second'});
    await addWork(catalog, {title: 'Third'});
    catalog.clock.advance(1000);

    await editWorks(catalog, {workIds: [work.id], fields: {year: 2020}});

    expect(await listTitles({sort: 'updated'})).toEqual([
      'First',
      'Third',
      'Second',
    ]);
  });

  it('sorts titles without regard to case, accents and quotes, and numbers by value', async () => {
    const expected = ['apple', 'Étude 2', 'Etude 10', '“Fig”', 'Zinnia'];
    for (const index of [2, 4, 0, 3, 1]) {
      await addWork(catalog, {title: expected[index]});
    }

    expect(await listTitles({sort: 'title'})).toEqual(expected);
  });

  it('puts the latest year first and undated works last', async () => {
    await addWork(catalog, {title: 'Old', year: 1990});
    await addWork(catalog, {title: 'New', year: 2020});
    await addWork(catalog, {title: 'Undated'});

    expect(await listTitles({sort: 'year'})).toEqual(['New', 'Old', 'Undated']);
  });

  it.each(['updated', 'title', 'year'])(
    'pages through works that tie in %s once each',
    async sort => {
      const {work} = await addWork(catalog);
      await runTransaction(catalog, async transaction => {
        for (let index = 1; index < 180; index++) {
          await saveRecord(transaction, 'work', {
            ...work,
            id: `work-${index}`,
            title: `Study ${index % 2}`,
            year: index % 2 ? 2020 : null,
          });
        }
      });

      const pages = [await listWorks(catalog, {sort})];
      while (pages.at(-1).nextCursor) {
        pages.push(await listWorks(catalog, {sort}, pages.at(-1).nextCursor));
      }

      expect(pages.map(page => page.tiles.length)).toEqual([60, 60, 60]);
      expect(pages.flatMap(page => page.tiles.map(tile => tile.id))).toEqual(
        await listWorkIds(catalog, {sort}),
      );
    },
  );
});

it('combines the status filter with a search', async () => {
  await addWork(catalog, {title: 'Sold iris', status: 'sold'});
  await addWork(catalog, {title: 'Draft iris'});
  await addWork(catalog, {title: 'Sold rose', status: 'sold'});

  expect(await listTitles({status: 'sold', search: 'iris'})).toEqual([
    'Sold iris',
  ]);
});

it("gives a tile its current version's thumbnail and pixel size", async () => {
  const {currentVersion} = await addWork(catalog);

  const {tiles} = await listWorks(catalog, {sort: 'updated'});

  expect(tiles[0].thumbnail).toEqual({
    versionId: currentVersion.id,
    thumbPath: currentVersion.thumbPath,
    widthPx: 80,
    heightPx: 60,
  });
});
