import {waitFor} from '@testing-library/react-native';
import {createCollection} from '../../../catalog/collections/collections';
import {editWorks} from '../../../catalog/works/editWorks';
import {getVisibleScreen, pressControl} from '../../app/interactions';
import {addWork} from '../../createTestCatalog';

export const SEARCH_LABEL = 'Search title, medium, tag';

export async function addWorks(phone, ...worksFields) {
  const workIds = [];
  for (const fields of worksFields) {
    workIds.push((await addWork(phone.catalog, fields)).work.id);
  }
  return workIds;
}

export async function addCollection(phone, name, workIds = []) {
  const {id} = await createCollection(phone.catalog, name);
  await editWorks(phone.catalog, {workIds, addedCollectionIds: [id]});
}

export async function selectWork(title) {
  await pressControl('Select');
  await pressControl(new RegExp(`^${title},`));
}

/** The list reuses its cells, so their order in the tree is not their order on screen. */
function getListIndex(element) {
  return element.props.index ?? getListIndex(element.parent);
}

export function expectTitles(expectedTitles) {
  return waitFor(() => {
    const cards = getVisibleScreen()
      .queryAllByLabelText(/, (Draft|Sold)$/)
      .sort((first, second) => getListIndex(first) - getListIndex(second));
    expect(
      cards.map(card => card.props.accessibilityLabel.split(',')[0]),
    ).toEqual(expectedTitles);
  });
}
