import {getWorkDetails} from '../../../catalog/works/workDetails';
import {findControl, findText, pressControl} from '../../app/interactions';
import {createTestPhone, launchApp} from '../../app/launchApp';
import {addWork, createPlainImage} from '../../createTestCatalog';
import {
  createPhoneWithIris,
  fillFields,
  importPhotos,
  pressControls,
  YEAR,
} from './workHelpers';

export function describeSharedFields() {
  describe('shared fields', () => {
    async function openSharedFields(phone) {
      await launchApp(phone);
      await pressControls('Select', /^Iris,/, /^Fern,/, 'Edit');
    }

    it('changes only the fields that are filled in, and adds tags', async () => {
      const phone = await createPhoneWithIris();
      const fields = {title: 'Fern', year: 2020, status: 'sold', unit: 'in'};
      const {work} = await addWork(phone.catalog, {...fields, tags: ['green']});
      await openSharedFields(phone);

      await fillFields({Medium: 'Ink', 'Add tag': 'study'});
      await pressControl('Save');
      await findText('Details saved for 2 works');

      const fern = await getWorkDetails(phone.catalog.database, work.id);
      expect(fern.work).toMatchObject({
        ...fields,
        medium: 'Ink',
        tags: ['green', 'study'],
      });
    });

    it('swaps shared dimensions only for the work that is turned', async () => {
      const phone = await createPhoneWithIris();
      const portraitPhoto = await createPlainImage()
        .rotate(90)
        .jpeg()
        .toBuffer();
      const {work} = await addWork(
        phone.catalog,
        {title: 'Fern'},
        portraitPhoto,
      );
      await openSharedFields(phone);

      await fillFields({Height: '30', Width: '40'});
      await pressControls('Save', 'Swap height and width');
      await findText('Details saved for 2 works');

      const fern = await getWorkDetails(phone.catalog.database, work.id);
      expect(fern.work).toMatchObject({height: 40, width: 30});
      expect((await phone.readIris()).work).toMatchObject({
        height: 30,
        width: 40,
      });
    });

    it('gives new works the inventory numbers that it shows', async () => {
      const phone = await createTestPhone();
      await launchApp(phone);
      await importPhotos(phone, 2);
      await findText(`INV-${YEAR}-0001 to INV-${YEAR}-0002`);

      await pressControl('Save');
      await findControl(/^Untitled/);

      const rows = await phone.catalog.database.selectRows(
        'SELECT inventoryNumber FROM works ORDER BY createdAt',
      );
      expect(rows).toEqual([
        {inventoryNumber: `INV-${YEAR}-0001`},
        {inventoryNumber: `INV-${YEAR}-0002`},
      ]);
    });
  });
}
