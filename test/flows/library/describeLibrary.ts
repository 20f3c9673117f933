import {act, fireEvent} from '@testing-library/react-native';
import {
  fillField,
  findText,
  getVisibleScreen,
  pressControl,
} from '../../app/interactions';
import {createTestPhone, launchApp} from '../../app/launchApp';
import {addWork} from '../../createTestCatalog';
import {
  addCollection,
  addWorks,
  expectTitles,
  SEARCH_LABEL,
} from './libraryHelpers';

export function describeLibrary() {
  describe('Library', () => {
    let phone;

    beforeEach(async () => {
      phone = await createTestPhone();
    });

    it.each([
      ['Updated', ['Marsh', 'Zinnia', 'Arches']],
      ['Title', ['Arches', 'Marsh', 'Zinnia']],
      ['Year', ['Zinnia', 'Arches', 'Marsh']],
    ])('sorts by %s', async (sortLabel, expectedTitles) => {
      await addWorks(
        phone,
        {title: 'Arches', year: 2010},
        {title: 'Zinnia', year: 2020},
        {title: 'Marsh', year: 2000},
      );
      await launchApp(phone);

      await pressControl(/^Sort by/);
      await pressControl(sortLabel);

      await expectTitles(expectedTitles);
    });

    it('shows all works again when a search without matches is cleared', async () => {
      await addWorks(phone, {title: 'Iris'});
      await launchApp(phone);
      await fillField(SEARCH_LABEL, 'sculpture');
      await findText('No matches');

      await pressControl('Clear search');

      await expectTitles(['Iris']);
    });

    it('filters by status', async () => {
      await addWorks(phone, {title: 'Iris', status: 'sold'}, {title: 'Marsh'});
      await launchApp(phone);

      await pressControl('Status');
      await pressControl('Sold');

      await expectTitles(['Iris']);
    });

    it('filters by collection', async () => {
      const [irisId] = await addWorks(phone, {title: 'Iris'}, {title: 'Marsh'});
      await addCollection(phone, 'Flowers', [irisId]);
      await launchApp(phone);

      await pressControl('All collections');
      await pressControl('Flowers');

      await expectTitles(['Iris']);
    });

    it('renders a missing thumbnail again from the raw file', async () => {
      const {files} = phone.services;
      const {currentVersion} = await addWork(phone.catalog);
      await files.deleteFile(currentVersion.thumbPath);
      await launchApp(phone);
      const image = await getVisibleScreen().findByTestId('thumbnail');

      await act(async () => fireEvent(image, 'error'));

      expect(await files.hasFile(currentVersion.thumbPath)).toBe(true);
    });

    it('recovers from an error during rendering', async () => {
      await addWorks(phone, {title: 'Iris'});
      const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
      const uriSpy = jest
        .spyOn(phone.services.files, 'getUri')
        .mockImplementation(() => {
          throw new Error('Injected failure');
        });
      await launchApp(phone);
      await findText('This didn’t load');
      uriSpy.mockRestore();
      consoleSpy.mockRestore();

      await pressControl('Try again');

      await expectTitles(['Iris']);
    });
  });
}
