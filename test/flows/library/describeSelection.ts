import {
  fillField,
  findControl,
  findText,
  pressBackButton,
  pressControl,
} from '../../app/interactions';
import {createTestPhone, launchApp} from '../../app/launchApp';
import {
  addWorks,
  expectTitles,
  SEARCH_LABEL,
  selectWork,
} from './libraryHelpers';

export function describeSelection() {
  describe('selection', () => {
    let phone;

    beforeEach(async () => {
      phone = await createTestPhone();
    });

    it('deletes all works that Select all selected', async () => {
      await addWorks(phone, {title: 'Iris'}, {title: 'Marsh'});
      await launchApp(phone);
      await pressControl('Select');
      await pressControl('Select all');

      await pressControl('Delete');
      await findText('Delete 2 works?');
      await pressControl('Delete');

      expect(await findText('No works yet')).toBeOnTheScreen();
    });

    it('brings a deleted work back with Undo', async () => {
      await addWorks(phone, {title: 'Iris'});
      await launchApp(phone);
      await selectWork('Iris');
      await pressControl('Delete');
      await pressControl('Delete');
      await findText('No works yet');

      await pressControl('Undo');

      await expectTitles(['Iris']);
    });

    it('keeps a work that a search hides when Select all adds the matches', async () => {
      await addWorks(phone, {title: 'Iris'}, {title: 'Marsh'});
      await launchApp(phone);
      await selectWork('Iris');
      await fillField(SEARCH_LABEL, 'marsh');
      await expectTitles(['Marsh']);

      await pressControl('Select all');

      expect(await findText('2 selected')).toBeOnTheScreen();
    });

    it('ends on the back button', async () => {
      await addWorks(phone, {title: 'Iris'});
      await launchApp(phone);
      await selectWork('Iris');

      await pressBackButton();

      expect(await findControl('Add a work')).toBeOnTheScreen();
    });
  });
}
