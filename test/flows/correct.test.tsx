import {waitFor} from '@testing-library/react-native';
import {listPendingCaptures} from '../../catalog/captures/pendingCaptures';
import {selectData} from '../../catalog/records/readRecords';
import {
  adjustControl,
  dragHandle,
  expectValue,
  importFiles,
  layOutView,
  pauseWorker,
  pickWhite,
  raiseExposure,
  resumeCaptures,
} from '../app/correctInteractions';
import {
  fillField,
  findControl,
  findField,
  findText,
  getVisibleScreen,
  pressBackButton,
  pressControl,
  waitForTextRemoval,
} from '../app/interactions';
import {createTestPhone, launchApp} from '../app/launchApp';
import {addWork, createPlainImage} from '../createTestCatalog';
import {createArtworkPhoto, drawImage} from '../photos/createPhoto';

const TWO_PLAIN_FILES = {'1.jpg': undefined, '2.jpg': undefined};

let phone;

beforeEach(async () => {
  phone = await createTestPhone({defaultArtist: 'Ana Ruiz', defaultUnit: 'in'});
});

function encodeColor(color) {
  return drawImage({width: 40, height: 30}, () => color)
    .png()
    .toBuffer();
}

function listRecords(type) {
  return selectData(phone.catalog.database, type);
}

describe('import', () => {
  it('acceptance check 5: two imported and corrected photos become two untitled works', async () => {
    await importFiles(phone, {
      'first.jpg': await createArtworkPhoto(),
      'second.jpg': undefined,
    });

    await raiseExposure();
    await pressControl('Save');
    await findText(/2 of 2/);
    await pressControl('Rotate');
    await pressControl('Save');
    await findText('Shared details');
    await pressControl('Save');

    await findText('2 works');
    expect(getVisibleScreen().getAllByText(/^Untitled /)).toHaveLength(2);
  });

  it('names a damaged file and continues with the others', async () => {
    const bytes = await createArtworkPhoto();

    await importFiles(phone, {
      'cut.jpg': bytes.slice(0, -200),
      'whole.jpg': bytes,
    });

    expect(await findText('cut.jpg')).toBeOnTheScreen();
    expect(await findText(/damaged/)).toBeOnTheScreen();
    expect(await findControl('Continue with 1 photo')).toBeEnabled();
  });

  it('keeps the photos that were stored before the import was cancelled', async () => {
    const resumeWorker = pauseWorker(phone);
    await importFiles(phone, TWO_PLAIN_FILES);
    await findText('0 of 2');

    await pressControl('Cancel');
    resumeWorker();

    expect(await findText('1 unsaved photo')).toBeOnTheScreen();
  });

  it('opens the form for the saved photo after stopping early', async () => {
    await importFiles(phone, TWO_PLAIN_FILES);
    await pressControl('Save');
    await findText(/2 of 2/);
    await findControl('Rotate');

    await pressControl('Cancel');
    await pressControl('Keep for later');

    expect(await findText('Details')).toBeOnTheScreen();
    expect(await listPendingCaptures(phone.catalog)).toHaveLength(1);
  });

  it('links to the settings when photo access is denied', async () => {
    const {permissions, photoPicker} = phone.services;
    permissions.openSettings = jest.fn(async () => {});
    photoPicker.pickPhotos.mockResolvedValue({status: 'denied'});
    await launchApp(phone);

    await pressControl('Import');
    await pressControl('Open settings');

    expect(permissions.openSettings).toHaveBeenCalled();
  });

  it('reports a picker failure', async () => {
    phone.services.photoPicker.pickPhotos.mockRejectedValue(new Error());
    await launchApp(phone);

    await pressControl('Import');

    expect(await findText(/^Your photos didn’t open/)).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('undoes both corners of a dragged edge in one step', async () => {
    await resumeCaptures(phone, 1);
    await dragHandle({x: 200, y: 50}, {x: 0, y: 60});
    await expectValue('Top left corner', /20% from the top/);
    await expectValue('Top right corner', /20% from the top/);

    await pressControl('Undo');

    await expectValue('Top left corner', / 0% from the top/);
    await expectValue('Top right corner', / 0% from the top/);
  });

  it('disables Save and shows a hint for a non-convex quad', async () => {
    await resumeCaptures(phone, 1);

    await dragHandle({x: 48, y: 50}, {x: 300, y: 250});

    expect(await findText(/bends inward/)).toBeOnTheScreen();
    expect(await findControl('Save')).toBeDisabled();
  });

  it('moves a corner of a rotated photo with a screen reader', async () => {
    await resumeCaptures(phone, 1, {rotationDegrees: 90});
    await layOutView('corner-editor');

    await adjustControl('Top left corner', 'moveRight');

    await expectValue('Top left corner', '1% from the left, 0% from the top');
  });

  it('lowers the temperature after picking a warm gray', async () => {
    await resumeCaptures(phone, 1, {bytes: await encodeColor([200, 180, 150])});

    await pickWhite();

    await expectValue('Temperature', /^4,\d{3} K$/);
  });

  it('asks for another spot after picking black', async () => {
    await resumeCaptures(phone, 1, {bytes: await encodeColor([10, 10, 10])});

    await pickWhite();

    expect(await findText(/^That spot is too dark/)).toBeOnTheScreen();
  });

  it('says when the output limit reduces the photo', async () => {
    const image = createPlainImage().resize(9000, 9);

    await resumeCaptures(phone, 1, {bytes: await image.png().toBuffer()});

    expect(await findText(/reduced to 8,192 × 8 px/)).toBeOnTheScreen();
  });
});

describe('saving and leaving', () => {
  it('opens the form for a new work with the default artist and unit', async () => {
    await resumeCaptures(phone, 1);

    await pressControl('Save');

    await findText('Details');
    expect(await listRecords('work')).toMatchObject([
      {artist: 'Ana Ruiz', unit: 'in'},
    ]);
  });

  it('keeps the edits when saving fails', async () => {
    await resumeCaptures(phone, 1);
    await raiseExposure();
    phone.services.files.freeBytes = 0;

    await pressControl('Save');

    await findText(/storage is full/);
    await expectValue('Exposure', '+0.10 EV');
  });

  it('keeps the photo and its edits through Back and a restart', async () => {
    await resumeCaptures(phone, 1);
    await raiseExposure();

    await pressBackButton();
    await pressControl('Keep for later');
    await findText('1 unsaved photo');
    await launchApp(phone);
    await pressControl('Resume');
    await pressControl('Light');

    await expectValue('Exposure', '+0.10 EV');
  });

  it('discards a photo only after a confirmation', async () => {
    await resumeCaptures(phone, 1);
    await findText(/^Check the corners/);

    await pressControl('Cancel');
    await pressControl('Discard photo');
    expect(await listPendingCaptures(phone.catalog)).toHaveLength(1);
    await pressControl('Discard');

    await findText('No works yet');
    expect(await listPendingCaptures(phone.catalog)).toHaveLength(0);
  });

  it('adds a version and returns to the work after a re-correction', async () => {
    await addWork(phone.catalog, {title: 'Iris'});
    await launchApp(phone);
    await pressControl(/^Iris/);
    await pressControl('Re-correct');

    await raiseExposure();
    await pressControl('Save');

    await findControl('Re-correct');
    expect(await listRecords('imageVersion')).toContainEqual(
      expect.objectContaining({exposure: 0.1}),
    );
  });
});

describe('review grid', () => {
  async function applyRaisedExposureToAll() {
    await resumeCaptures(phone, 2);
    await pressControl(/^Photo 2/);
    await raiseExposure();
    await pressControl('Done');
    await pressControl('Options for photo 2');
    await pressControl('Apply light and color to all');
    await findText(/applied to all/);
  }

  async function listExposures() {
    const captures = await listPendingCaptures(phone.catalog);
    return captures.map(({correction}) => correction.exposure);
  }

  it('applies one photo’s light and color to all', async () => {
    await applyRaisedExposureToAll();

    expect(await listExposures()).toEqual([0.1, 0.1]);
  });

  it('restores each photo’s own light and color on Undo', async () => {
    await applyRaisedExposureToAll();

    await pressControl('Undo');

    await waitFor(async () => expect(await listExposures()).toEqual([0, 0.1]));
  });

  it('discards one photo and keeps the others', async () => {
    await resumeCaptures(phone, 2);

    await pressControl('Options for photo 1');
    await pressControl('Discard photo');
    await pressControl('Discard');

    await findText('1 photo, 1 to check');
    expect(await listPendingCaptures(phone.catalog)).toMatchObject([
      {batchIndex: 1},
    ]);
  });

  it('leaves the remaining photos in the grid when saving is cancelled', async () => {
    await resumeCaptures(phone, 3);
    const resumeWorker = pauseWorker(phone);

    await pressControl('Save all');
    await findText('0 of 3');
    await pressControl('Cancel');
    resumeWorker();

    expect(await findText('2 photos, 2 to check')).toBeOnTheScreen();
  });

  it('numbers the works that Correct and the grid saved in one form', async () => {
    await importFiles(phone, {
      '1.jpg': undefined,
      '2.jpg': undefined,
      '3.jpg': undefined,
    });
    await pressControl('Save');
    await findText(/2 of 3/);

    await pressControl('Review all');
    await pressControl('Save all');
    await findText('Shared details');
    await pressControl('Save');

    await waitForTextRemoval('Shared details');
    const works = await listRecords('work');
    expect(works.map(work => work.inventoryNumber.slice(-1)).sort()).toEqual([
      '1',
      '2',
      '3',
    ]);
  });
});

describe('titles and sizes of a batch', () => {
  beforeEach(async () => {
    await resumeCaptures(phone, 2);
    await pressControl('Save all');
    await fillField('Medium', 'Oil');
    await pressControl(/^Title and size of each work/);
    await fillField('Title', 'Iris');
    await pressControl('Next');
    await findText('2 of 2');
  });

  it('saves each work’s own values with the shared ones', async () => {
    await fillField('Title', 'Marsh');
    await fillField('Height', '11 3/4');

    await pressControl('Done');

    await findControl('Open menu');
    expect(await listRecords('work')).toEqual(
      expect.arrayContaining([
        expect.objectContaining({title: 'Iris', height: null, medium: 'Oil'}),
        expect.objectContaining({title: 'Marsh', height: 11.75, medium: 'Oil'}),
      ]),
    );
  });

  it('keeps typed text through a return to the previous work', async () => {
    await fillField('Title', 'Marsh');

    await pressControl('Previous work');
    await findText('1 of 2');
    await pressControl('Next');

    await findText('2 of 2');
    expect(await findField('Title')).toHaveDisplayValue('Marsh');
  });
});
