import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {trashWorks} from '../../catalog/trash/trash';
import {createDocument} from '../../studio/documents/createDocument';
import {listDocuments} from '../../studio/documents/savedDocuments';
import {formatWorkCode} from '../../studio/documents/workCode';
import {
  fillField,
  findControl,
  findText,
  getVisibleScreen,
  openSection,
  pressControl,
} from '../app/interactions';
import {createTestPhone, launchApp} from '../app/launchApp';
import {grantStudio} from '../createStudioCatalog';
import {addWork} from '../createTestCatalog';
import {DOCUMENT_OPTIONS} from '../documents/documentWorks';
import {readPageTexts} from '../documents/readPdf';

let phone;
let work;

beforeEach(async () => {
  phone = await createTestPhone({documentDefaults: {paper: 'letter'}});
  ({work} = await addWork(phone.catalog, {
    title: 'Iris',
    artist: 'Sample Artist',
    medium: 'Gouache',
    price: 900,
    currency: 'USD',
  }));
});

async function openStudioDocument(name) {
  await phone.services.billing.startSubscription();
  await launchApp(phone);
  await openSection('Studio');
  await pressControl(name);
}

/** The store has no subscription, so Studio ends when the app launches. */
async function addSavedDocument(kind) {
  await grantStudio(phone.catalog);
  await createDocument(phone, {
    kind,
    workIds: [work.id],
    options: DOCUMENT_OPTIONS,
  });
}

async function launchWithSavedDocument() {
  await addSavedDocument('labels');
  await launchApp(phone);
  await openSection('Studio');
  await pressControl(/^Saved documents/);
}

/** Waits for the viewer, and returns the text of each page of the only saved PDF. */
async function readCreatedPages() {
  await findControl('Share');
  const [{path}] = await listDocuments(phone.catalog);
  return readPageTexts(await phone.catalog.files.readBytes(path));
}

describe('certificate', () => {
  it('acceptance check 11: opens the Paywall without Studio, and is generated after a purchase', async () => {
    await launchApp(phone);
    await pressControl(/^Iris/);
    await pressControl('Documents');
    await pressControl(/^Certificate/);

    await pressControl('Subscribe');

    expect(await readCreatedPages()).toEqual([
      expect.stringMatching(/^Certificate of Authenticity COA-.*Iris/),
    ]);
  });

  it('warns that the work already has one', async () => {
    await addSavedDocument('certificate');
    await openStudioDocument('Certificate of authenticity');

    await pressControl(/^Iris/);

    expect(await findText('Already certified')).toBeOnTheScreen();
  });

  it('asks for the name of the artist if the work has none', async () => {
    await addWork(phone.catalog, {title: 'Marsh'});
    await openStudioDocument('Certificate of authenticity');
    await pressControl(/^Marsh/);

    await fillField('Artist’s name', 'Other Artist');
    await pressControl('Issue certificate');

    expect(await readCreatedPages()).toEqual([
      expect.stringContaining('Other Artist'),
    ]);
  });
});

describe('spec sheet', () => {
  it('prints the price on request', async () => {
    await openStudioDocument('Spec sheet');
    await pressControl(/^Iris/);

    await pressControl('Price');
    await pressControl('Create PDF');

    expect(await readCreatedPages()).toEqual([expect.stringContaining('$900')]);
  });

  it('says so when the PDF cannot be created', async () => {
    phone.services.fontFiles = {
      readFont: jest.fn().mockRejectedValue(new Error('EIO')),
    };
    await openStudioDocument('Spec sheet');
    await pressControl(/^Iris/);

    await pressControl('Create PDF');

    expect(await findText(/^The PDF couldn’t be created/)).toBeOnTheScreen();
  });
});

describe('labels', () => {
  async function openLabelOptions() {
    await openStudioDocument('QR labels');
    await pressControl('Select all');
    await pressControl(/^Continue/);
  }

  it('starts at the tapped position', async () => {
    await openLabelOptions();

    await pressControl('Start at row 5, column 2');
    await pressControl('More labels');
    await pressControl('Create PDF');

    expect(await readCreatedPages()).toHaveLength(2);
  });

  it('offers a larger label for a long title', async () => {
    await addWork(phone.catalog, {title: 'Закат '.repeat(30)});
    await openLabelOptions();
    await pressControl(/^Avery 5160/);

    await pressControl('Use 5163');

    expect(await findControl(/^Avery 5163/)).toBeChecked();
  });
});

describe('booklet', () => {
  beforeEach(async () => {
    await addWork(phone.catalog, {title: 'Marsh'});
    await openStudioDocument('Portfolio booklet');
    await pressControl(/^Iris/);
    await pressControl(/^Marsh/);
    await pressControl('Continue with 2 works');
  });

  it('follows the order that a screen reader sets', async () => {
    const handle = await findControl('Reorder Marsh');

    fireEvent(handle, 'accessibilityAction', {
      nativeEvent: {actionName: 'Move up'},
    });
    await pressControl('Create PDF');

    expect((await readCreatedPages()).join(' ')).toMatch(/Marsh.*Iris/);
  });

  it('keeps the statement when the works change', async () => {
    await pressControl('Cover and text');
    await fillField('Statement (optional)', 'I paint water.');

    await pressControl('Page order');
    await pressControl('Change works');
    await pressControl(/^Iris/);
    await pressControl('Continue with 1 work');
    await findText('1 work');
    await pressControl('Cover and text');

    expect(
      getVisibleScreen().getByDisplayValue('I paint water.'),
    ).toBeOnTheScreen();
  });

  it('asks before it discards a statement', async () => {
    await pressControl('Cover and text');
    await fillField('Statement (optional)', 'I paint water.');

    await pressControl('Close');

    expect(await findText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('saved documents without Studio', () => {
  it('opens and shares a document', async () => {
    await launchWithSavedDocument();

    await pressControl(/^Iris/);
    await pressControl('Share');

    await waitFor(() =>
      expect(phone.services.shareSheet.shareFiles).toHaveBeenCalledWith([
        expect.stringMatching(/QR Labels - Iris\.pdf$/),
      ]),
    );
  });

  it('deletes a document after confirmation', async () => {
    await launchWithSavedDocument();

    await pressControl(/^Actions for/);
    await pressControl('Delete');
    await findText('Delete this document?');
    await pressControl('Delete');

    expect(await findText('No documents yet')).toBeOnTheScreen();
  });
});

describe('scan a label', () => {
  async function scanCode(text) {
    await launchApp(phone);
    await pressControl('Scan a label');
    const scanner = await waitFor(() =>
      getVisibleScreen().getByTestId('qr-scanner'),
    );
    await act(async () => {
      fireEvent(scanner, 'scan', text);
    });
  }

  it('opens the work, even if it was renamed since', async () => {
    await scanCode(formatWorkCode({...work, title: 'Old | title'}));

    expect(await findText(/Gouache/)).toBeOnTheScreen();
  });

  it('restores a work from the trash', async () => {
    await addWork(phone.catalog);
    await trashWorks(phone.catalog, [work.id]);
    await scanCode(formatWorkCode(work));

    await pressControl('Restore and open');

    expect(await findText(/Gouache/)).toBeOnTheScreen();
  });

  it.each([
    ['work:1234|inv:|title:Marsh', /This label is for “Marsh”/],
    ['https://example.com', 'Not a Recto label'],
  ])('explains the code %s', async (text, expectedMessage) => {
    await scanCode(text);

    expect(await findText(expectedMessage)).toBeOnTheScreen();
  });

  it('links to the settings when camera access is denied', async () => {
    phone.services.permissions.cameraStatus.setValue('blocked');
    await launchApp(phone);

    await pressControl('Scan a label');

    expect(await findControl('Open settings')).toBeEnabled();
  });
});
