import {waitFor} from '@testing-library/react-native';
import {basename} from 'node:path';
import {createCollection} from '../../catalog/collections/collections';
import {editWorks} from '../../catalog/works/editWorks';
import {
  fillField,
  findControl,
  findField,
  findText,
  openSection,
  pressControl,
} from '../app/interactions';
import {createTestPhone, launchApp} from '../app/launchApp';
import {addWork} from '../createTestCatalog';
import {drawImage, encodeImage, readMetadata} from '../photos/createPhoto';

const IRIS = {title: 'Iris', artist: 'Ana Ruiz'};
const MARSH = {title: 'Marsh', artist: 'Ana Ruiz'};

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

async function openExportSheet(...titles) {
  await launchApp(phone);
  await pressControl('Select');
  for (const title of titles) {
    await pressControl(new RegExp(`^${title},`));
  }
  await pressControl('Export');
}

async function openSubmission(...titles) {
  await openExportSheet(...titles);
  await pressControl(/^For a submission/);
}

async function waitForSharedFiles() {
  const {files, shareSheet} = phone.services;
  await waitFor(() => expect(shareSheet.shareFiles).toHaveBeenCalled());
  const [paths] = shareSheet.shareFiles.mock.lastCall;
  return Promise.all(
    paths.map(async path => ({
      name: basename(path),
      bytes: await files.readBytes(path),
    })),
  );
}

describe('Export sheet', () => {
  it('acceptance check 10: a PNG at original size has the corrected image’s dimensions', async () => {
    const {currentVersion} = await addWork(phone.catalog, IRIS);
    const {width, height} = await readMetadata(
      await phone.services.files.readBytes(currentVersion.correctedPath),
    );
    await openExportSheet('Iris');

    await pressControl(/^PNG for your archive/);
    await pressControl('Original');
    await pressControl('Share');

    const [{bytes}] = await waitForSharedFiles();
    expect(await readMetadata(bytes)).toMatchObject({
      format: 'png',
      width,
      height,
    });
  });

  it('reduces a JPEG to the chosen long edge', async () => {
    const panorama = drawImage({width: 2560, height: 10}, () => [40, 70, 150]);
    await addWork(phone.catalog, IRIS, await encodeImage(panorama.png()));
    await openExportSheet('Iris');

    await pressControl(/^JPEG for sharing/);
    await pressControl('2048 px');
    await pressControl('Share');

    const [{bytes}] = await waitForSharedFiles();
    expect(await readMetadata(bytes)).toMatchObject({
      format: 'jpeg',
      width: 2048,
      height: 8,
    });
  });

  it('exports the works of a collection', async () => {
    const {catalog} = phone;
    const {work} = await addWork(catalog, IRIS);
    await addWork(catalog, MARSH);
    const collection = await createCollection(catalog, 'Flowers');
    await editWorks(catalog, {
      workIds: [work.id],
      addedCollectionIds: [collection.id],
    });
    await launchApp(phone);
    await openSection('Collections');
    await pressControl(/^Flowers/);

    await pressControl('Export collection');
    await pressControl('Share');

    expect(await waitForSharedFiles()).toMatchObject([
      {name: 'Ana Ruiz - Iris.png'},
    ]);
  });

  it('shows a toast when sharing fails', async () => {
    await addWork(phone.catalog, IRIS);
    phone.services.shareSheet.shareFiles.mockRejectedValue(
      new Error('activityError'),
    );
    await openExportSheet('Iris');

    await pressControl('Share');

    expect(await findText(/^The export didn’t finish/)).toBeOnTheScreen();
  });
});

describe('Submission', () => {
  beforeEach(() => addWork(phone.catalog, IRIS));

  it('names the files by the pattern, in the chosen order', async () => {
    await addWork(phone.catalog, MARSH);
    await openSubmission('Iris', 'Marsh');

    await pressControl('Add to file names: Title');
    await pressControl('Reorder Marsh');
    await pressControl('Move up');
    await pressControl('Share files');

    const names = (await waitForSharedFiles()).map(({name}) => name);
    expect(names).toEqual([
      'RuizAna01Marsh.jpg',
      'RuizAna02Iris.jpg',
      'image-list.csv',
    ]);
  });

  it('remembers the rules after a restart', async () => {
    await openSubmission('Iris');
    await fillField('Size limit (MB)', '2,5');
    await pressControl(/^Anonymous/);

    await openSubmission('Iris');

    expect(await findField('Size limit (MB)')).toHaveDisplayValue('2.5');
    expect(await findControl(/^Anonymous/)).toBeChecked();
  });

  it('explains an invalid rule and shares nothing', async () => {
    await openSubmission('Iris');

    await fillField('Long edge (px)', '20');
    await pressControl('Share files');

    expect(
      await findText('Enter a whole number from 100 to 8192.'),
    ).toBeOnTheScreen();
    expect(phone.services.shareSheet.shareFiles).not.toHaveBeenCalled();
  });

  it('warns about an image that is smaller than the long edge', async () => {
    await openSubmission('Iris');

    expect(await findText('1 image is under 1,920 px')).toBeOnTheScreen();
  });

  it('leads to the form for works that lack details', async () => {
    await addWork(phone.catalog, MARSH);
    await openSubmission('Iris', 'Marsh');
    await findText('2 works lack details');

    await pressControl('Fill in');

    expect(await findText('1 of 2')).toBeOnTheScreen();
  });

  it('says so when no quality fits the size limit', async () => {
    const noise = drawImage({width: 240, height: 180}, (x, y) =>
      Array(3).fill((x * x * 31 + y * y * 57 + x * y * 13) % 251),
    );
    await addWork(phone.catalog, MARSH, await encodeImage(noise.png()));
    await openSubmission('Marsh');

    await fillField('Size limit (MB)', '0.01');
    await pressControl('Share files');

    expect(
      await findText(/^“Marsh” needs at least 0\.0\d MB/),
    ).toBeOnTheScreen();
  });
});
