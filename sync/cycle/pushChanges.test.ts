import {getFileHash} from '../../catalog/files/paths';
import {purgeWorks} from '../../catalog/trash/purge';
import {trashWorks} from '../../catalog/trash/trash';
import {editWorks} from '../../catalog/works/editWorks';
import {findWorkDetails} from '../../catalog/works/workDetails';
import {addWork} from '../../test/createTestCatalog';
import {createTestDevice, runCycles} from '../../test/sync/createTestDevice';
import {MemorySyncStore} from '../../test/sync/MemorySyncStore';
import {pushChanges} from './pushChanges';

let phone;
let session;
let workId;
let rawPath;

beforeEach(async () => {
  phone = await createTestDevice('direct', {store: new MemorySyncStore()});
  await runCycles(phone);
  session = await phone.engine.openSession();
  ({workId, rawPath} = (await addWork(phone)).currentVersion);
});

it('does not upload the photo of a work that was deleted for good', async () => {
  await trashWorks(phone, [workId]);
  await purgeWorks(phone, [workId]);

  await runCycles(phone, phone);

  expect(await session.transport.hasFile(getFileHash(rawPath))).toBe(false);
});

it('leaves a work pending that is edited during the push', async () => {
  async function pushRecords(records, commitId) {
    await editWorks(phone, {workIds: [workId], fields: {title: 'Marsh'}});
    return session.transport.pushRecords(records, commitId);
  }

  await pushChanges({
    ...session,
    transport: {...session.transport, pushRecords},
  });

  expect((await findWorkDetails(phone, workId)).work).toMatchObject({
    title: 'Marsh',
    syncState: 'pending',
  });
});
