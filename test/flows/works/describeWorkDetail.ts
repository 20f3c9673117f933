import {act} from '@testing-library/react-native';
import {purgeWorks} from '../../../catalog/trash/purge';
import {trashWorks} from '../../../catalog/trash/trash';
import {findControl, findText, pressControl} from '../../app/interactions';
import {launchApp} from '../../app/launchApp';
import {createPhoneWithIris, openIris, pressControls} from './workHelpers';

export function describeWorkDetail() {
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
}
