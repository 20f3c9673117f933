import {
  fillField,
  findText,
  openSection,
  pressControl,
  waitForTextRemoval,
} from '../../app/interactions';
import {createTestPhone, launchApp} from '../../app/launchApp';
import {
  addCollection,
  addWorks,
  expectTitles,
  selectWork,
} from './libraryHelpers';

export function describeCollections() {
  describe('Collections', () => {
    let phone;

    beforeEach(async () => {
      phone = await createTestPhone();
    });

    it('acceptance check 8: a work stays in the Library when its collection is deleted', async () => {
      await addWorks(phone, {title: 'Iris'});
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
      const [irisId] = await addWorks(phone, {title: 'Iris'}, {title: 'Marsh'});
      await addCollection(phone, 'Flowers', [irisId]);
      await launchApp(phone);
      await openSection('Collections');

      await pressControl('Flowers, 1 work');

      await expectTitles(['Iris']);
    });

    it('adds works from inside an empty collection', async () => {
      await addWorks(phone, {title: 'Iris'}, {title: 'Marsh'});
      await addCollection(phone, 'Flowers');
      await launchApp(phone);
      await openSection('Collections');
      await pressControl('Flowers, 0 works');

      await pressControl('Add works');
      await pressControl(/^Iris,/);
      await pressControl('Add to collection');

      await expectTitles(['Iris']);
    });

    it('removes selected works from the open collection', async () => {
      await addCollection(
        phone,
        'Flowers',
        await addWorks(phone, {title: 'Iris'}),
      );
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
      await addCollection(phone, 'Coast');
      await addCollection(phone, 'Flowers');
      await launchApp(phone);
      await openSection('Collections');

      await pressControl('Actions for Coast');
      await pressControl('Rename');
      await fillField('Name', name);
      await pressControl('Save');

      expect(await findText(expectedText)).toBeOnTheScreen();
    });

    it('searches by name', async () => {
      await addCollection(phone, 'Coast');
      await addCollection(phone, 'Flowers');
      await launchApp(phone);
      await openSection('Collections');
      await findText('Coast');

      await fillField('Search collections', 'FLOW');

      await waitForTextRemoval('Coast');
      expect(await findText('Flowers')).toBeOnTheScreen();
    });
  });
}
