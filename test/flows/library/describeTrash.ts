import {trashWorks} from '../../../catalog/trash/trash';
import {findText, openSection, pressControl} from '../../app/interactions';
import {createTestPhone, launchApp} from '../../app/launchApp';
import {addWorks} from './libraryHelpers';

async function openTrash() {
  await openSection('Settings');
  await pressControl(/^Trash/);
}

export function describeTrash() {
  describe('Trash', () => {
    let phone;

    beforeEach(async () => {
      phone = await createTestPhone();
    });

    it('offers the next free number when a restored work’s number is taken', async () => {
      const inventoryNumber = `INV-${new Date().getFullYear()}-0001`;
      await trashWorks(
        phone.catalog,
        await addWorks(phone, {title: 'Iris', inventoryNumber}),
      );
      await addWorks(phone, {title: 'Marsh', inventoryNumber});
      await launchApp(phone);
      await openTrash();

      await pressControl('Restore Iris');
      await pressControl(/^Restore as INV-\d{4}-0002$/);

      expect(
        await findText('“Iris” is back in your library'),
      ).toBeOnTheScreen();
    });

    it('deletes the files of a work that is deleted for good', async () => {
      await trashWorks(phone.catalog, await addWorks(phone, {title: 'Iris'}));
      await launchApp(phone);
      await openTrash();

      await pressControl('Delete Iris for good');
      await pressControl('Delete for good');

      await findText('The trash is empty');
      expect(await phone.services.files.listFiles('raw')).toEqual([]);
    });
  });
}
