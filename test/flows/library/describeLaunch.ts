import {waitFor} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {trashWorks} from '../../../catalog/trash/trash';
import {findControl, findText, pressControl} from '../../app/interactions';
import {createTestPhone, launchApp} from '../../app/launchApp';
import {addWork} from '../../createTestCatalog';

export function describeLaunch() {
  describe('launch', () => {
    let phone;

    beforeEach(async () => {
      phone = await createTestPhone();
    });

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

    it('keeps the open database on a retry after the first screen failed to show', async () => {
      const openSpy = jest.spyOn(phone.services, 'openSqlConnection');
      jest
        .spyOn(phone.services.navigator, 'showMenuRoot')
        .mockRejectedValueOnce(new Error('Injected failure'));
      await launchApp(phone);

      await pressControl('Try again');

      await findText('No works yet');
      expect(openSpy).toHaveBeenCalledTimes(1);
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
}
