import {selectData} from '../../../catalog/records/readRecords';
import {createTestPhone} from '../../app/launchApp';

export function createPhoneWithDefaults() {
  return createTestPhone({defaultArtist: 'Ana Ruiz', defaultUnit: 'in'});
}

export function listRecords(phone, type) {
  return selectData(phone.catalog.database, type);
}
