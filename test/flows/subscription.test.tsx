import {act, waitFor} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {saveEntitlement} from '../../studio/entitlement/entitlement';
import {listPresets, savePreset} from '../../studio/presets/presets';
import {
  fillField,
  findField,
  findText,
  openSection,
  pressControl,
} from '../app/interactions';
import {createTestPhone, launchApp} from '../app/launchApp';
import {addWork} from '../createTestCatalog';

let phone;
let billing;

beforeEach(async () => {
  phone = await createTestPhone();
  billing = phone.services.billing;
});

async function openPaywall() {
  await launchApp(phone);
  await openSection('Settings');
  await findText('Not subscribed');
  await pressControl(/^Studio/);
}

async function startSubscription() {
  await billing.startSubscription();
  await saveEntitlement(phone.catalog, await billing.getEntitlement());
}

describe('Paywall', () => {
  it('shows the store’s prices', async () => {
    await openPaywall();

    expect(await findText('$29.99 a year')).toBeOnTheScreen();
    expect(await findText('$3.99 a month')).toBeOnTheScreen();
  });

  it('buys the chosen plan and closes', async () => {
    await openPaywall();

    await pressControl(/^Monthly/);
    await pressControl('Subscribe');

    await findText('Manage subscription');
    expect((await billing.getEntitlement()).productId).toBe(
      'test.studio.monthly',
    );
  });

  it.each([
    ['pending', 'Waiting for approval'],
    ['cancelled', 'Purchase canceled'],
    ['error', 'The purchase didn’t finish'],
  ])('stays open and explains the result %s', async (result, expectedText) => {
    billing.purchaseResult.setValue(result);
    await openPaywall();

    await pressControl('Subscribe');

    expect(await findText(expectedText)).toBeOnTheScreen();
  });

  it('closes when a pending purchase is approved', async () => {
    billing.purchaseResult.setValue('pending');
    await openPaywall();
    await pressControl('Subscribe');
    await findText('Waiting for approval');

    await act(() => billing.startSubscription());

    expect(await findText('Manage subscription')).toBeOnTheScreen();
  });

  it('loads the plans on a retry', async () => {
    billing.connection.setValue('refusing');
    await openPaywall();
    await findText('Plans didn’t load');
    billing.connection.setValue('online');

    await pressControl('Try again');

    expect(await findText('Yearly')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressControl('Restore');

    expect(await findText('Nothing to restore')).toBeOnTheScreen();
  });

  it('restores a subscription of the store account', async () => {
    jest.spyOn(billing, 'restore').mockResolvedValue({
      productId: 'studio',
      expiresAt: null,
      willRenew: true,
    });
    await openPaywall();

    await pressControl('Restore');

    expect(await findText('Manage subscription')).toBeOnTheScreen();
  });
});

describe('entitlement at launch', () => {
  it('is kept past its expiry while the store cannot be reached', async () => {
    await startSubscription();
    billing.connection.setValue('refusing');
    phone.services.clock.advance(368 * millisecondsInDay);

    await launchApp(phone);
    await openSection('Settings');

    expect(await findText(/^Active until/)).toBeOnTheScreen();
  });

  it('ends when the store reports no subscription', async () => {
    await startSubscription();
    await billing.endSubscription();

    await launchApp(phone);
    await openSection('Settings');

    expect(await findText('Expired')).toBeOnTheScreen();
  });
});

describe('presets', () => {
  it('saves a preset from a work, after a purchase', async () => {
    await addWork(phone.catalog, {
      title: 'Iris',
      medium: 'Gouache',
      height: 30,
    });
    await launchApp(phone);
    await pressControl(/^Iris/);

    await pressControl('More actions');
    await pressControl('Save as preset');
    await pressControl('Subscribe');
    await fillField('Preset name', 'Small');
    await pressControl('Save');

    await findText('Preset saved');
    expect(await listPresets(phone.catalog)).toEqual([
      {
        id: expect.any(String),
        name: 'Small',
        fields: {medium: 'Gouache', height: 30, unit: 'cm'},
      },
    ]);
  });

  it('fills in only the fields that the preset has', async () => {
    await startSubscription();
    await savePreset(phone.catalog, {name: 'Oils', fields: {medium: 'Oil'}});
    await addWork(phone.catalog, {title: 'Iris', year: 2020});
    await launchApp(phone);
    await pressControl(/^Iris/);
    await pressControl('Edit');

    await pressControl('Apply preset');
    await pressControl('Oils');

    await waitFor(async () =>
      expect(await findField('Medium')).toHaveDisplayValue('Oil'),
    );
    expect(await findField('Year')).toHaveDisplayValue('2020');
  });

  it('applies a preset that is created from the form', async () => {
    await startSubscription();
    await addWork(phone.catalog, {title: 'Iris'});
    await launchApp(phone);
    await pressControl(/^Iris/);
    await pressControl('Edit');
    await pressControl('Apply preset');

    await pressControl('New preset');
    await fillField('Preset name', 'Oils');
    await fillField('Medium', 'Oil');
    await pressControl('Save');

    await findText('Apply preset');
    expect(await findField('Medium')).toHaveDisplayValue('Oil');
  });

  it('deletes a preset in the manager', async () => {
    await startSubscription();
    await savePreset(phone.catalog, {name: 'Oils', fields: {}});
    await launchApp(phone);
    await openSection('Studio');
    await pressControl(/^Presets/);
    await pressControl('Oils');

    await pressControl('Delete preset');
    await pressControl('Delete');

    expect(await findText('No presets yet')).toBeOnTheScreen();
  });
});

describe('library ZIP', () => {
  async function pickArchiveOnNewPhone(bytes) {
    const newPhone = await createTestPhone();
    newPhone.services.archiver.pickArchive.mockResolvedValue(
      URL.createObjectURL(new Blob([bytes])),
    );
    await launchApp(newPhone);
    await pressControl('Restore my library');
    await pressControl('From a library ZIP');
    await pressControl('Choose a file');
  }

  it('carries the library to a new phone that has no subscription', async () => {
    const {files, shareSheet} = phone.services;
    await addWork(phone.catalog, {title: 'Iris'});
    await launchApp(phone);
    await openSection('Studio');
    await pressControl('Library ZIP');
    await pressControl('Subscribe');
    await waitFor(() => expect(shareSheet.shareFiles).toHaveBeenCalled());
    const [[archivePath]] = shareSheet.shareFiles.mock.calls[0];

    await pickArchiveOnNewPhone(await files.readBytes(archivePath));
    await pressControl('Restore');
    await pressControl('Go to the Library');

    expect(await findText('Iris')).toBeOnTheScreen();
  });

  it('explains why a file cannot be restored', async () => {
    await pickArchiveOnNewPhone(new Uint8Array(100));

    expect(await findText(/damaged or incomplete/)).toBeOnTheScreen();
  });
});
