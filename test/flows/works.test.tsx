import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {createCollection} from '../../catalog/collections/collections';
import {purgeWorks} from '../../catalog/trash/purge';
import {trashWorks} from '../../catalog/trash/trash';
import {editWorks} from '../../catalog/works/editWorks';
import {getWorkDetails} from '../../catalog/works/workDetails';
import {fireGesture, layOutView} from '../app/correctInteractions';
import {
  fillField,
  findControl,
  findField,
  findText,
  getVisibleScreen,
  pressBackButton,
  pressControl,
} from '../app/interactions';
import {createTestPhone, launchApp} from '../app/launchApp';
import {
  addStage,
  addWork,
  createPickedPhoto,
  createPlainImage,
} from '../createTestCatalog';

const YEAR = new Date().getFullYear();
const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns a phone with the work "Iris", whose image is 80 × 60 px. */
async function createPhoneWithIris(photoKinds = []) {
  const phone = await createTestPhone();
  const {work} = await addWork(phone.catalog, {title: 'Iris'});
  for (const kind of photoKinds) {
    await addStage(phone.catalog, work.id, kind);
  }
  return {
    ...phone,
    workId: work.id,
    readIris: () => getWorkDetails(phone.catalog.database, work.id),
  };
}

async function openIris(phone) {
  await launchApp(phone);
  await pressControl(/^Iris,/);
  await findText('Stages');
}

async function openForm(phone) {
  await openIris(phone);
  await pressControl('Edit');
  await findField('Title');
}

async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
}

async function pressControls(...names) {
  for (const name of names) {
    await pressControl(name);
  }
}

async function saveForm() {
  await pressControl('Save');
  await findText('Stages');
}

/** Presses Import, and then Save in Correct for each photo. */
async function importPhotos({services}, count) {
  const photos = await Promise.all(
    Array.from({length: count}, () => createPickedPhoto()),
  );
  services.photoPicker.pickPhotos.mockResolvedValueOnce({
    status: 'picked',
    photos,
  });
  await pressControl('Import');
  for (let number = 1; number <= count; number++) {
    await findText(count > 1 ? RegExp(`${number} of ${count}$`) : /^Correct/);
    await pressControl('Save');
  }
}

function swipeLeft() {
  return fireGesture('drag', [
    {state: State.BEGAN, translationX: 0},
    {state: State.ACTIVE, translationX: 0},
    {translationX: -300},
    {state: State.END, translationX: -300, velocityX: 0},
  ]);
}

function getTimelineLabels() {
  return getVisibleScreen()
    .getAllByLabelText(/^Stage \d/)
    .map(entry => entry.props.accessibilityLabel);
}

function formatDaysFromNow(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toLocaleDateString('en-US', {
    dateStyle: 'medium',
  });
}

describe('metadata form', () => {
  async function saveDuplicateNumber() {
    const phone = await createPhoneWithIris();
    await addWork(phone.catalog, {
      title: 'Red Field',
      inventoryNumber: 'INV-2024-0001',
    });
    await openForm(phone);
    await fillField('Inventory number', 'INV-2024-0001');
    await pressControl('Save');
    return phone;
  }

  it('acceptance check 6: a duplicate inventory number blocks Save with an inline error', async () => {
    const phone = await saveDuplicateNumber();

    expect(await findText('“Red Field” has this number.')).toBeOnTheScreen();
    expect((await phone.readIris()).work.inventoryNumber).toBeNull();
  });

  it('offers the next free number in place of a duplicate', async () => {
    await saveDuplicateNumber();

    await pressControl(`Use INV-${YEAR}-0001`);
    await saveForm();

    expect(await findText(`INV-${YEAR}-0001`)).toBeOnTheScreen();
  });

  it('acceptance check 7: a tag left in the tag input is saved and found by "BOTAN"', async () => {
    await openForm(await createPhoneWithIris());
    await fillField('Add tag', 'botanical');
    await saveForm();
    await pressControl('Back');
    await fillField('Search title, medium, tag', 'sculpture');
    await findText('No matches');

    await fillField('Search title, medium, tag', 'BOTAN');

    expect(await findControl(/^Iris,/)).toBeOnTheScreen();
  });

  it('saves every field as users type it', async () => {
    const phone = await createPhoneWithIris();
    await openForm(phone);

    await pressControls('More details', 'For sale', /^Unit/, 'Inches');
    await fillFields({
      Title: ' Blue Iris ',
      Artist: 'A. Painter',
      Year: '2021',
      Medium: 'Etching',
      Height: '11 3/4',
      Depth: '29,7',
      'Add tag': 'flower, Flower, blue,',
      Notes: 'Second state',
      Price: '1.200,50',
      Currency: 'eur',
      Location: 'Drawer 2',
      Edition: '3/25',
      Inscriptions: 'Signed',
    });
    await saveForm();

    expect((await phone.readIris()).work).toMatchObject({
      title: 'Blue Iris',
      artist: 'A. Painter',
      year: 2021,
      medium: 'Etching',
      height: 11.75,
      depth: 29.7,
      unit: 'in',
      status: 'for_sale',
      tags: ['flower', 'blue'],
      notes: 'Second state',
      price: 1200.5,
      currency: 'EUR',
      location: 'Drawer 2',
      edition: '3/25',
      inscriptions: 'Signed',
    });
  });

  it('starts a work without a price with the last currency', async () => {
    const phone = await createTestPhone({lastCurrency: 'EUR'});
    await addWork(phone.catalog, {title: 'Iris'});
    await openForm(phone);

    await pressControl('More details');

    expect(await findField('Currency')).toHaveDisplayValue('EUR');
  });

  it('opens a new work with its suggested inventory number after Save', async () => {
    const phone = await createTestPhone();
    await launchApp(phone);
    await importPhotos(phone, 1);
    await findField('Title');

    await saveForm();

    expect(await findText(`INV-${YEAR}-0001`)).toBeOnTheScreen();
  });

  it('reveals only the first of several errors on Save', async () => {
    await openForm(await createPhoneWithIris());
    await fillFields({Height: 'tall', Year: '999'});
    AccessibilityInfo.announceForAccessibility.mockClear();

    await pressControl('Save');

    await findText('Enter a length such as 29.7 or 11 3/4.');
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      [`Enter a year from 1000 to ${YEAR + 1}.`],
    ]);
  });

  it('suggests the medium of an earlier work', async () => {
    const phone = await createPhoneWithIris();
    await addWork(phone.catalog, {medium: 'Oil on linen'});
    await openForm(phone);

    fireEvent(await findField('Medium'), 'focus');
    await pressControl('Use Oil on linen');

    expect(await findField('Medium')).toHaveDisplayValue('Oil on linen');
  });

  it('adds the work to a collection that is created in the form', async () => {
    await openForm(await createPhoneWithIris());

    await pressControl('New collection');
    await fillField('Name', 'Garden');
    await pressControl('Create');
    await findControl('Garden', {checked: true});
    await saveForm();

    expect(await findText('Garden')).toBeOnTheScreen();
  });

  it('adds the work to a collection that has no chip', async () => {
    const phone = await createPhoneWithIris();
    for (let number = 1; number <= 9; number++) {
      await createCollection(phone.catalog, `Series ${number}`);
    }
    await openForm(phone);

    await pressControls('1 more', 'Series 9');

    expect(await findControl('Series 9', {checked: true})).toBeOnTheScreen();
  });

  it('does not overwrite a field that changed elsewhere while it was open', async () => {
    const phone = await createPhoneWithIris();
    await openForm(phone);
    await editWorks(phone.catalog, {
      workIds: [phone.workId],
      fields: {medium: 'Gouache'},
    });

    await fillField('Year', '2020');
    await saveForm();

    expect((await phone.readIris()).work).toMatchObject({
      medium: 'Gouache',
      year: 2020,
    });
  });

  it('keeps the input after a failed save', async () => {
    const phone = await createPhoneWithIris();
    await openForm(phone);
    await fillField('Title', 'Blue Iris');
    await phone.catalog.database.runStatement('PRAGMA query_only = ON');

    await pressControl('Save');

    expect(await findText(/^The details weren’t saved/)).toBeOnTheScreen();
    expect(await findField('Title')).toHaveDisplayValue('Blue Iris');
  });

  it('renders on retry after the storage was full', async () => {
    const phone = await createPhoneWithIris();
    await openForm(phone);
    await fillFields({Height: '30', Width: '41'});
    phone.services.files.freeBytes = 0;
    await pressControl('Save');
    await findText(/storage is full/);
    phone.services.files.freeBytes = 1e9;

    await pressControl('Try again');
    await findText('Stages');

    const {widthPx, heightPx} = (await phone.readIris()).currentVersion;
    expect(widthPx / heightPx).toBeGreaterThan(4 / 3);
  });

  it('asks before the back button discards a change', async () => {
    await openForm(await createPhoneWithIris());
    await fillField('Add tag', 'botan');

    await pressBackButton();

    expect(await findText('Discard your changes?')).toBeOnTheScreen();
  });

  it.each([
    ['Swap height and width', {height: 30, width: 40}, 4 / 3],
    ['Keep the photo’s proportions', {height: 40, width: 30}, 4 / 3],
    ['Apply the dimensions', {height: 40, width: 30}, 3 / 4],
  ])(
    'follows the answer "%s" for dimensions that do not match the photo',
    async (answer, expectedDimensions, expectedAspectRatio) => {
      const phone = await createPhoneWithIris();
      await openForm(phone);
      await fillFields({Height: '40', Width: '30'});

      await pressControls('Save', answer);
      await findText('Stages');

      const {work, currentVersion} = await phone.readIris();
      expect(work).toMatchObject(expectedDimensions);
      expect(currentVersion.widthPx / currentVersion.heightPx).toBeCloseTo(
        expectedAspectRatio,
        1,
      );
    },
  );
});

describe('shared fields', () => {
  async function openSharedFields(phone) {
    await launchApp(phone);
    await pressControls('Select', /^Iris,/, /^Fern,/, 'Edit');
  }

  it('changes only the fields that are filled in, and adds tags', async () => {
    const phone = await createPhoneWithIris();
    const fields = {title: 'Fern', year: 2020, status: 'sold', unit: 'in'};
    const {work} = await addWork(phone.catalog, {...fields, tags: ['green']});
    await openSharedFields(phone);

    await fillFields({Medium: 'Ink', 'Add tag': 'study'});
    await pressControl('Save');
    await findText('Details saved for 2 works');

    const fern = await getWorkDetails(phone.catalog.database, work.id);
    expect(fern.work).toMatchObject({
      ...fields,
      medium: 'Ink',
      tags: ['green', 'study'],
    });
  });

  it('swaps shared dimensions only for the work that is turned', async () => {
    const phone = await createPhoneWithIris();
    const portraitPhoto = await createPlainImage().rotate(90).jpeg().toBuffer();
    const {work} = await addWork(phone.catalog, {title: 'Fern'}, portraitPhoto);
    await openSharedFields(phone);

    await fillFields({Height: '30', Width: '40'});
    await pressControls('Save', 'Swap height and width');
    await findText('Details saved for 2 works');

    const fern = await getWorkDetails(phone.catalog.database, work.id);
    expect(fern.work).toMatchObject({height: 40, width: 30});
    expect((await phone.readIris()).work).toMatchObject({
      height: 30,
      width: 40,
    });
  });

  it('gives new works the inventory numbers that it shows', async () => {
    const phone = await createTestPhone();
    await launchApp(phone);
    await importPhotos(phone, 2);
    await findText(`INV-${YEAR}-0001 to INV-${YEAR}-0002`);

    await pressControl('Save');
    await findControl(/^Untitled/);

    const rows = await phone.catalog.database.selectRows(
      'SELECT inventoryNumber FROM works ORDER BY createdAt',
    );
    expect(rows).toEqual([
      {inventoryNumber: `INV-${YEAR}-0001`},
      {inventoryNumber: `INV-${YEAR}-0002`},
    ]);
  });
});

describe('work detail', () => {
  /** `changeCatalog` runs after the Library has loaded, as a change from another device would. */
  async function openIrisAfterChange(changeCatalog) {
    const phone = await createPhoneWithIris();
    await launchApp(phone);
    await findControl(/^Iris,/);
    await act(() => changeCatalog(phone.catalog, [phone.workId]));
    await pressControl(/^Iris,/);
    return phone;
  }

  it('restores a deleted work with Undo', async () => {
    await openIris(await createPhoneWithIris());
    await pressControls('More actions', 'Delete work', 'Delete');
    await findText('No works yet');

    await pressControl('Undo');

    expect(await findControl(/^Iris,/)).toBeOnTheScreen();
  });

  it('restores a work that is in the trash', async () => {
    await openIrisAfterChange(trashWorks);

    await pressControl('Restore');

    expect(await findText('Stages')).toBeOnTheScreen();
  });

  it('says that a purged work is gone', async () => {
    await openIrisAfterChange(async (catalog, workIds) => {
      await trashWorks(catalog, workIds);
      await purgeWorks(catalog, workIds);
    });

    expect(await findText('This work is gone')).toBeOnTheScreen();
  });

  it('says that the image has not been synchronized yet', async () => {
    await openIrisAfterChange(({database}) =>
      database.runStatement('DELETE FROM image_versions'),
    );

    expect(await findText(/hasn’t reached this phone/)).toBeOnTheScreen();
  });

  it('loads on retry after a database error', async () => {
    const {catalog} = await openIrisAfterChange(({database}) =>
      database.runStatement('ALTER TABLE stages RENAME TO renamed_stages'),
    );
    await findText('This didn’t load');
    await catalog.database.runStatement(
      'ALTER TABLE renamed_stages RENAME TO stages',
    );

    await pressControl('Try again');

    expect(await findText('Stages')).toBeOnTheScreen();
  });
});

describe('stages', () => {
  async function openFirstOfTwoStages() {
    const phone = await createPhoneWithIris(['stage']);
    await openIris(phone);
    await pressControl(/^Stage 1,/);
    await layOutView('pager');
    return phone;
  }

  it('acceptance check 9: two added stages give a timeline of three, ordered by date', async () => {
    const phone = await createPhoneWithIris();
    await openIris(phone);

    for (const dayCount of [5, -3]) {
      phone.services.clock.advance(dayCount * DAY_MS);
      await pressControl('Add stage');
      await importPhotos(phone, 1);
      await findText('Stages');
    }

    await findText('Stage 3');
    expect(getTimelineLabels()).toEqual([
      `Stage 1, ${formatDaysFromNow(0)}`,
      `Stage 2, ${formatDaysFromNow(2)}`,
      `Stage 3, ${formatDaysFromNow(5)}`,
    ]);
  });

  it('swipes to the next stage', async () => {
    await openFirstOfTwoStages();

    await swipeLeft();

    expect(await findText('2 of 2')).toBeOnTheScreen();
  });

  it('stays on a zoomed stage during a drag', async () => {
    await openFirstOfTwoStages();
    await fireGesture('pinch', [{scale: 1}, {scale: 1}, {scale: 2}]);
    await waitFor(() => getVisibleScreen().getByTestId('highResolution'));

    await swipeLeft();

    expect(await findText('1 of 2')).toBeOnTheScreen();
  });

  it('renames a stage', async () => {
    await openFirstOfTwoStages();

    await pressControls('More actions', 'Rename');
    await fillField('Name', 'Underpainting');
    await pressControls('Save', 'Close');

    expect(await findControl(/^Underpainting,/)).toBeOnTheScreen();
  });

  it('follows a stage that a new date moves in the timeline', async () => {
    const {services} = await openFirstOfTwoStages();
    services.datePicker.pickDate.mockResolvedValueOnce(new Date(2020, 1, 29));

    await pressControls('Next photo', 'More actions', 'Change date');

    expect(await findText('Feb 29, 2020')).toBeOnTheScreen();
    expect(await findText('1 of 2')).toBeOnTheScreen();
  });

  it('deletes a stage after confirmation', async () => {
    const phone = await openFirstOfTwoStages();
    const {stages} = await phone.readIris();

    await pressControls('More actions', 'Delete', 'Delete photo');
    await findText('“Stage 1” was deleted');

    expect((await phone.readIris()).stages).toEqual([stages[1]]);
  });

  it('makes an earlier stage the main image', async () => {
    await openFirstOfTwoStages();

    await pressControls('Main image', 'Close');

    expect(await findControl(/^Stage 1,.*Main image$/)).toBeOnTheScreen();
  });

  it('lets a screen reader move the divider of a comparison', async () => {
    await openFirstOfTwoStages();
    await pressControl('Compare');
    await layOutView('comparison');

    fireEvent(await findField('Divider'), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });

    expect(await findField('Divider')).toHaveAccessibilityValue({
      text: '60% Stage 1, 40% Stage 2',
    });
  });
});

describe('additional photos', () => {
  it('keeps a photo of the signature out of the timeline', async () => {
    const phone = await createPhoneWithIris();
    await openIris(phone);

    await pressControls('Add photo', 'Signature');
    await importPhotos(phone, 1);

    expect(await findControl(/^Signature,/)).toBeOnTheScreen();
    expect(getTimelineLabels()).toHaveLength(1);
  });

  it('swipes from the front to the back', async () => {
    await openIris(await createPhoneWithIris(['back']));
    await pressControl('View Iris full screen');
    await layOutView('pager');

    await swipeLeft();

    expect(await findText('Back')).toBeOnTheScreen();
  });

  it('deletes the only additional photo', async () => {
    await openIris(await createPhoneWithIris(['back']));
    await pressControl(/^Back,/);
    await findControl('Close');

    await pressControls('More actions', 'Delete', 'Delete photo', 'Close');

    expect(await findText(/^Add the back/)).toBeOnTheScreen();
  });
});
