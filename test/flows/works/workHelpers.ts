import {State} from 'react-native-gesture-handler';
import {getWorkDetails} from '../../../catalog/works/workDetails';
import {fireGesture} from '../../app/correctInteractions';
import {
  fillField,
  findText,
  getVisibleScreen,
  pressControl,
} from '../../app/interactions';
import {createTestPhone, launchApp} from '../../app/launchApp';
import {addStage, addWork, createPickedPhoto} from '../../createTestCatalog';

export const YEAR = new Date().getFullYear();

/** Returns a phone with the work "Iris", whose image is 80 × 60 px. */
export async function createPhoneWithIris(photoKinds = []) {
  const phone = await createTestPhone();
  const {work} = await addWork(phone.catalog, {title: 'Iris'});
  for (const kind of photoKinds) {
    await addStage(phone.catalog, work.id, kind);
  }
  return {
    ...phone,
    workId: work.id,
    readIris: () => getWorkDetails(phone.catalog.database, work.id),
  };
}

export async function openIris(phone) {
  await launchApp(phone);
  await pressControl(/^Iris,/);
  await findText('Stages');
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
}

export async function pressControls(...names) {
  for (const name of names) {
    await pressControl(name);
  }
}

/** Presses Import, and then Save in Correct for each photo. */
export async function importPhotos({services}, count) {
  const photos = await Promise.all(
    Array.from({length: count}, () => createPickedPhoto()),
  );
  services.photoPicker.pickPhotos.mockResolvedValueOnce({
    status: 'picked',
    photos,
  });
  await pressControl('Import');
  for (let number = 1; number <= count; number++) {
    await findText(count > 1 ? RegExp(`${number} of ${count}$`) : /^Correct/);
    await pressControl('Save');
  }
}

export function swipeLeft() {
  return fireGesture('drag', [
    {state: State.BEGAN, translationX: 0},
    {state: State.ACTIVE, translationX: 0},
    {translationX: -300},
    {state: State.END, translationX: -300, velocityX: 0},
  ]);
}

export function getTimelineLabels() {
  return getVisibleScreen()
    .getAllByLabelText(/^Stage \d/)
    .map(entry => entry.props.accessibilityLabel);
}
