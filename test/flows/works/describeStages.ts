import {fireEvent, waitFor} from '@testing-library/react-native';
import {fireGesture, layOutView} from '../../app/correctInteractions';
import {
  fillField,
  findControl,
  findField,
  findText,
  getVisibleScreen,
  pressControl,
} from '../../app/interactions';
import {
  createPhoneWithIris,
  getTimelineLabels,
  importPhotos,
  openIris,
  pressControls,
  swipeLeft,
} from './workHelpers';

const DAY_MS = 24 * 60 * 60 * 1000;

function formatDaysFromNow(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toLocaleDateString('en-US', {
    dateStyle: 'medium',
  });
}

export function describeStages() {
  describe('stages', () => {
    async function openFirstOfTwoStages() {
      const phone = await createPhoneWithIris(['stage']);
      await openIris(phone);
      await pressControl(/^Stage 1,/);
      await layOutView('pager');
      return phone;
    }

    it('acceptance check 9: two added stages give a timeline of three, ordered by date', async () => {
      const phone = await createPhoneWithIris();
      await openIris(phone);

      for (const dayCount of [5, -3]) {
        phone.services.clock.advance(dayCount * DAY_MS);
        await pressControl('Add stage');
        await importPhotos(phone, 1);
        await findText('Stages');
      }

      await findText('Stage 3');
      expect(getTimelineLabels()).toEqual([
        `Stage 1, ${formatDaysFromNow(0)}`,
        `Stage 2, ${formatDaysFromNow(2)}`,
        `Stage 3, ${formatDaysFromNow(5)}`,
      ]);
    });

    it('swipes to the next stage', async () => {
      await openFirstOfTwoStages();

      await swipeLeft();

      expect(await findText('2 of 2')).toBeOnTheScreen();
    });

    it('stays on a zoomed stage during a drag', async () => {
      await openFirstOfTwoStages();
      await fireGesture('pinch', [{scale: 1}, {scale: 1}, {scale: 2}]);
      await waitFor(() => getVisibleScreen().getByTestId('highResolution'));

      await swipeLeft();

      expect(await findText('1 of 2')).toBeOnTheScreen();
    });

    it('renames a stage', async () => {
      await openFirstOfTwoStages();

      await pressControls('More actions', 'Rename');
      await fillField('Name', 'Underpainting');
      await pressControls('Save', 'Close');

      expect(await findControl(/^Underpainting,/)).toBeOnTheScreen();
    });

    it('follows a stage that a new date moves in the timeline', async () => {
      const {services} = await openFirstOfTwoStages();
      services.datePicker.pickDate.mockResolvedValueOnce(new Date(2020, 1, 29));

      await pressControls('Next photo', 'More actions', 'Change date');

      expect(await findText('Feb 29, 2020')).toBeOnTheScreen();
      expect(await findText('1 of 2')).toBeOnTheScreen();
    });

    it('deletes a stage after confirmation', async () => {
      const phone = await openFirstOfTwoStages();
      const {stages} = await phone.readIris();

      await pressControls('More actions', 'Delete', 'Delete photo');
      await findText('“Stage 1” was deleted');

      expect((await phone.readIris()).stages).toEqual([stages[1]]);
    });

    it('makes an earlier stage the main image', async () => {
      await openFirstOfTwoStages();

      await pressControls('Main image', 'Close');

      expect(await findControl(/^Stage 1,.*Main image$/)).toBeOnTheScreen();
    });

    it('lets a screen reader move the divider of a comparison', async () => {
      await openFirstOfTwoStages();
      await pressControl('Compare');
      await layOutView('comparison');

      fireEvent(await findField('Divider'), 'accessibilityAction', {
        nativeEvent: {actionName: 'increment'},
      });

      expect(await findField('Divider')).toHaveAccessibilityValue({
        text: '60% Stage 1, 40% Stage 2',
      });
    });
  });
}
