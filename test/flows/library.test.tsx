import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {createCollection} from '../../catalog/collections/collections';
import {trashWorks} from '../../catalog/trash/trash';
import {editWorks} from '../../catalog/works/editWorks';
import {
  fillField,
  findControl,
  findText,
  getVisibleScreen,
  openSection,
  pressBackButton,
  pressControl,
  waitForTextRemoval,
} from '../app/interactions';
import {createTestPhone, launchApp} from '../app/launchApp';
import {addWork} from '../createTestCatalog';

const SEARCH_LABEL = 'Search title, medium, tag';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

async function addWorks(...worksFields) {
  const workIds = [];
  for (const fields of worksFields) {
    workIds.push((await addWork(phone.catalog, fields)).work.id);
  }
  return workIds;
}

async function addCollection(name, workIds = []) {
  const {id} = await createCollection(phone.catalog, name);
  await editWorks(phone.catalog, {workIds, addedCollectionIds: [id]});
}

async function selectWork(title) {
  await pressControl('Select');
  await pressControl(new RegExp(`^${title},`));
}

async function openTrash() {
  await openSection('Settings');
  await pressControl(/^Trash/);
}

/** The list reuses its cells, so their order in the tree is not their order on screen. */
function getListIndex(element) {
  return element.props.index ?? getListIndex(element.parent);
}

function expectTitles(expectedTitles) {
  return waitFor(() => {
    const cards = getVisibleScreen()
      .queryAllByLabelText(/, (Draft|Sold)$/)
      .sort((first, second) => getListIndex(first) - getListIndex(second));
    expect(
      cards.map(card => card.props.accessibilityLabel.split(',')[0]),
    ).toEqual(expectedTitles);
  });
}

describe('launch', () => {
  it('acceptance check 1: Welcome leads to the empty Library with Capture and Import', async () => {
    await launchApp(await createTestPhone({onboarded: false}));

    await pressControl('Start');

    expect(await findText('No works yet')).toBeOnTheScreen();
    expect(await findControl('Capture')).toBeEnabled();
    expect(await findControl('Import')).toBeEnabled();
  });

  it('does not show Welcome on the next launch', async () => {
    phone = await createTestPhone({onboarded: false});
    await launchApp(phone);
    await pressControl('Start');

    await launchApp(phone);

    expect(await findText('No works yet')).toBeOnTheScreen();
  });

  it('asks for an update when the database has a newer schema', async () => {
    await phone.catalog.database.runStatement('PRAGMA user_version = 999');

    await launchApp(phone);

    expect(await findText('Update Recto')).toBeOnTheScreen();
  });

  it('opens the Library on a retry after the database failed to open', async () => {
    jest
      .spyOn(phone.services, 'openSqlConnection')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await launchApp(phone);

    await pressControl('Try again');

    expect(await findText('No works yet')).toBeOnTheScreen();
  });

  it('deletes the files of a work that has been in the trash for 30 days', async () => {
    const {work, currentVersion} = await addWork(phone.catalog);
    await trashWorks(phone.catalog, [work.id]);
    phone.services.clock.advance(30 * millisecondsInDay);

    await launchApp(phone);

    await waitFor(async () =>
      expect(await phone.services.files.hasFile(currentVersion.rawPath)).toBe(
        false,
      ),
    );
  });
});

describe('Library', () => {
  it.each([
    ['Updated', ['Marsh', 'Zinnia', 'Arches']],
    ['Title', ['Arches', 'Marsh', 'Zinnia']],
    ['Year', ['Zinnia', 'Arches', 'Marsh']],
  ])('sorts by %s', async (sortLabel, expectedTitles) => {
    await addWorks(
      {title: 'Arches', year: 2010},
      {title: 'Zinnia', year: 2020},
      {title: 'Marsh', year: 2000},
    );
    await launchApp(phone);

    await pressControl(/^Sort by/);
    await pressControl(sortLabel);

    await expectTitles(expectedTitles);
  });

  it('shows all works again when a search without matches is cleared', async () => {
    await addWorks({title: 'Iris'});
    await launchApp(phone);
    await fillField(SEARCH_LABEL, 'sculpture');
    await findText('No matches');

    await pressControl('Clear search');

    await expectTitles(['Iris']);
  });

  it('filters by status', async () => {
    await addWorks({title: 'Iris', status: 'sold'}, {title: 'Marsh'});
    await launchApp(phone);

    await pressControl('Status');
    await pressControl('Sold');

    await expectTitles(['Iris']);
  });

  it('filters by collection', async () => {
    const [irisId] = await addWorks({title: 'Iris'}, {title: 'Marsh'});
    await addCollection('Flowers', [irisId]);
    await launchApp(phone);

    await pressControl('All collections');
    await pressControl('Flowers');

    await expectTitles(['Iris']);
  });

  it('renders a missing thumbnail again from the raw file', async () => {
    const {files} = phone.services;
    const {currentVersion} = await addWork(phone.catalog);
    await files.deleteFile(currentVersion.thumbPath);
    await launchApp(phone);
    const image = await getVisibleScreen().findByTestId('thumbnail');

    await act(async () => fireEvent(image, 'error'));

    expect(await files.hasFile(currentVersion.thumbPath)).toBe(true);
  });

  it('recovers from an error during rendering', async () => {
    await addWorks({title: 'Iris'});
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    const uriSpy = jest
      .spyOn(phone.services.files, 'getUri')
      .mockImplementation(() => {
        throw new Error('Injected failure');
      });
    await launchApp(phone);
    await findText('This didn’t load');
    uriSpy.mockRestore();
    consoleSpy.mockRestore();

    await pressControl('Try again');

    await expectTitles(['Iris']);
  });
});

describe('selection', () => {
  it('deletes all works that Select all selected', async () => {
    await addWorks({title: 'Iris'}, {title: 'Marsh'});
    await launchApp(phone);
    await pressControl('Select');
    await pressControl('Select all');

    await pressControl('Delete');
    await findText('Delete 2 works?');
    await pressControl('Delete');

    expect(await findText('No works yet')).toBeOnTheScreen();
  });

  it('brings a deleted work back with Undo', async () => {
    await addWorks({title: 'Iris'});
    await launchApp(phone);
    await selectWork('Iris');
    await pressControl('Delete');
    await pressControl('Delete');
    await findText('No works yet');

    await pressControl('Undo');

    await expectTitles(['Iris']);
  });

  it('keeps a work that a search hides when Select all adds the matches', async () => {
    await addWorks({title: 'Iris'}, {title: 'Marsh'});
    await launchApp(phone);
    await selectWork('Iris');
    await fillField(SEARCH_LABEL, 'marsh');
    await expectTitles(['Marsh']);

    await pressControl('Select all');

    expect(await findText('2 selected')).toBeOnTheScreen();
  });

  it('ends on the back button', async () => {
    await addWorks({title: 'Iris'});
    await launchApp(phone);
    await selectWork('Iris');

    await pressBackButton();

    expect(await findControl('Add a work')).toBeOnTheScreen();
  });
});

describe('Collections', () => {
  it('acceptance check 8: a work stays in the Library when its collection is deleted', async () => {
    await addWorks({title: 'Iris'});
    await launchApp(phone);
    await selectWork('Iris');
    await pressControl('Collection');
    await pressControl('New collection');
    await fillField('Name', 'A');
    await pressControl('Create');
    await findText('Added to “A”');

    await openSection('Collections');
    await pressControl('Actions for A');
    await pressControl('Delete');
    await pressControl('Delete collection');
    await findText('No collections yet');
    await openSection('Library');

    await expectTitles(['Iris']);
  });

  it('opens a collection as a filtered Library', async () => {
    const [irisId] = await addWorks({title: 'Iris'}, {title: 'Marsh'});
    await addCollection('Flowers', [irisId]);
    await launchApp(phone);
    await openSection('Collections');

    await pressControl('Flowers, 1 work');

    await expectTitles(['Iris']);
  });

  it('adds works from inside an empty collection', async () => {
    await addWorks({title: 'Iris'}, {title: 'Marsh'});
    await addCollection('Flowers');
    await launchApp(phone);
    await openSection('Collections');
    await pressControl('Flowers, 0 works');

    await pressControl('Add works');
    await pressControl(/^Iris,/);
    await pressControl('Add to collection');

    await expectTitles(['Iris']);
  });

  it('removes selected works from the open collection', async () => {
    await addCollection('Flowers', await addWorks({title: 'Iris'}));
    await launchApp(phone);
    await openSection('Collections');
    await pressControl('Flowers, 1 work');
    await selectWork('Iris');

    await pressControl('Collection');
    await pressControl('Remove from “Flowers”');

    expect(await findText('Nothing here yet')).toBeOnTheScreen();
  });

  it.each([
    ['Shore', 'Shore'],
    ['flowers', 'You already have a collection named “Flowers”.'],
  ])('renaming to %s shows: %s', async (name, expectedText) => {
    await addCollection('Coast');
    await addCollection('Flowers');
    await launchApp(phone);
    await openSection('Collections');

    await pressControl('Actions for Coast');
    await pressControl('Rename');
    await fillField('Name', name);
    await pressControl('Save');

    expect(await findText(expectedText)).toBeOnTheScreen();
  });

  it('searches by name', async () => {
    await addCollection('Coast');
    await addCollection('Flowers');
    await launchApp(phone);
    await openSection('Collections');
    await findText('Coast');

    await fillField('Search collections', 'FLOW');

    await waitForTextRemoval('Coast');
    expect(await findText('Flowers')).toBeOnTheScreen();
  });
});

describe('Trash', () => {
  it('offers the next free number when a restored work’s number is taken', async () => {
    const inventoryNumber = `INV-${new Date().getFullYear()}-0001`;
    await trashWorks(
      phone.catalog,
      await addWorks({title: 'Iris', inventoryNumber}),
    );
    await addWorks({title: 'Marsh', inventoryNumber});
    await launchApp(phone);
    await openTrash();

    await pressControl('Restore Iris');
    await pressControl(/^Restore as INV-\d{4}-0002$/);

    expect(await findText('“Iris” is back in your library')).toBeOnTheScreen();
  });

  it('deletes the files of a work that is deleted for good', async () => {
    await trashWorks(phone.catalog, await addWorks({title: 'Iris'}));
    await launchApp(phone);
    await openTrash();

    await pressControl('Delete Iris for good');
    await pressControl('Delete for good');

    await findText('The trash is empty');
    expect(await phone.services.files.listFiles('raw')).toEqual([]);
  });
});

describe('Settings', () => {
  it('keeps the default artist after a restart', async () => {
    await launchApp(phone);
    await openSection('Settings');
    await pressControl(/^Artist/);
    await fillField('Name', ' Sample Artist ');
    await pressControl('Save');
    await findText('Sample Artist');

    const {store} = await launchApp(phone);

    await findText('No works yet');
    expect(store.getState().settings.defaultArtist).toBe('Sample Artist');
  });

  it('applies the dark appearance at once', async () => {
    await launchApp(phone);
    await openSection('Settings');

    await pressControl(/^Appearance/);
    await pressControl('Dark');

    expect(await findText('Settings')).toHaveStyle({color: '#F3F3F2'});
  });

  it('returns to the Library on the back button', async () => {
    await launchApp(phone);
    await openSection('Settings');
    await findText('Defaults');

    await pressBackButton();

    expect(await findText('No works yet')).toBeOnTheScreen();
  });
});
