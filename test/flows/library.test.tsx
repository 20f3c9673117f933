import {
  fillField,
  openSection,
  findControl,
  findText,
  pressControl,
} from '../app/interactions';
import {createTestPhone, launchApp} from '../app/launchApp';
import {addWork} from '../createTestCatalog';

async function launchWithWorks(...worksFields) {
  const phone = await createTestPhone();
  for (const fields of worksFields) {
    await addWork(phone.catalog, fields);
  }
  await launchApp(phone);
  return phone;
}

async function selectWorks(...titles) {
  await pressControl('Select');
  for (const title of titles) {
    await pressControl(new RegExp(`^${title},`));
  }
}

describe('first launch', () => {
  it('acceptance check 1: Welcome leads to the empty Library with Capture and Import', async () => {
    await launchApp(await createTestPhone({onboarded: false}));

    await pressControl('Start');

    expect(await findText('No works yet')).toBeOnTheScreen();
    expect(await findControl('Capture')).toBeEnabled();
    expect(await findControl('Import')).toBeEnabled();
  });

  it('does not show Welcome on the next launch', async () => {
    const phone = await createTestPhone({onboarded: false});
    await launchApp(phone);
    await pressControl('Start');
    await findText('No works yet');

    await launchApp(phone);

    expect(await findText('No works yet')).toBeOnTheScreen();
  });
});

describe('collections', () => {
  it('acceptance check 8: a work stays in the Library when its collection is deleted', async () => {
    await launchWithWorks({title: 'Iris'});
    await selectWorks('Iris');
    await pressControl('Collection');
    await pressControl('New collection');
    await fillField('Name', 'A');
    await pressControl('Create');
    await findText('Added to “A”');

    await openSection('Collections');
    await pressControl('Actions for A');
    await pressControl('Delete');
    await pressControl('Delete collection');
    await findText('No collections yet');
    await openSection('Library');

    expect(await findText('Iris')).toBeOnTheScreen();
  });
});
