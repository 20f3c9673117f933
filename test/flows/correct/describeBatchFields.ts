import {resumeCaptures} from '../../app/correctInteractions';
import {
  fillField,
  findControl,
  findField,
  findText,
  pressControl,
} from '../../app/interactions';
import {createPhoneWithDefaults, listRecords} from './correctHelpers';

export function describeBatchFields() {
  describe('titles and sizes of a batch', () => {
    let phone;

    beforeEach(async () => {
      phone = await createPhoneWithDefaults();
      await resumeCaptures(phone, 2);
      await pressControl('Save all');
      await fillField('Medium', 'Oil');
      await pressControl(/^Title and size of each work/);
      await fillField('Title', 'Iris');
      await pressControl('Next');
      await findText('2 of 2');
    });

    it('saves each work’s own values with the shared ones', async () => {
      await fillField('Title', 'Marsh');
      await fillField('Height', '11 3/4');

      await pressControl('Done');

      await findControl('Open menu');
      expect(await listRecords(phone, 'work')).toEqual(
        expect.arrayContaining([
          expect.objectContaining({title: 'Iris', height: null, medium: 'Oil'}),
          expect.objectContaining({
            title: 'Marsh',
            height: 11.75,
            medium: 'Oil',
          }),
        ]),
      );
    });

    it('keeps typed text through a return to the previous work', async () => {
      await fillField('Title', 'Marsh');

      await pressControl('Previous work');
      await findText('1 of 2');
      await pressControl('Next');

      await findText('2 of 2');
      expect(await findField('Title')).toHaveDisplayValue('Marsh');
    });
  });
}
