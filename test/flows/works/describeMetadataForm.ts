import {fireEvent} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createCollection} from '../../../catalog/collections/collections';
import {editWorks} from '../../../catalog/works/editWorks';
import {
  fillField,
  findControl,
  findField,
  findText,
  pressBackButton,
  pressControl,
} from '../../app/interactions';
import {createTestPhone, launchApp} from '../../app/launchApp';
import {addWork} from '../../createTestCatalog';
import {
  createPhoneWithIris,
  fillFields,
  importPhotos,
  openIris,
  pressControls,
  YEAR,
} from './workHelpers';

async function openForm(phone) {
  await openIris(phone);
  await pressControl('Edit');
  await findField('Title');
}

async function saveForm() {
  await pressControl('Save');
  await findText('Stages');
}

export function describeMetadataForm() {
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
}
