import {selectData} from '../../../catalog/records/readRecords';
import {listWorkDetails} from '../../../catalog/works/workDetails';
import {toCanonicalJson} from '../../../sync/protocol/records';
import {listReplacedEdits} from '../../../sync/review/listReplacedEdits';
import {listAllRecords} from '../createTestDevice';

/** Returns what the device's user can see: the records, and the losing side of each conflict. */
async function readVisibleState(device) {
  const works = await selectData(device.database, 'work', 'TRUE ORDER BY id');
  const details = await listWorkDetails(
    device,
    works.map(({id}) => id),
  );
  const losers = [
    ...details.flatMap(({conflictCopies}) =>
      conflictCopies.map(copy => copy.conflictingWork),
    ),
    ...(await listReplacedEdits(device)).map(({loser}) => loser.data),
  ];
  const records = await listAllRecords(device);
  const fingerprint = toCanonicalJson([
    records,
    losers.map(toCanonicalJson).sort(),
  ]);
  return {details, losers, records, fingerprint};
}

function findLostEdits({records, losers}, history) {
  const values = [...records.map(({data}) => data), ...losers];
  const visibleTokens = new Set(
    values.flatMap(data => (data?.notes ?? data?.label ?? '').split(' ')),
  );
  return history.tokens
    .filter(token => !visibleTokens.has(token) && !history.isDiscarded(token))
    .map(token => `Edit ${token} is lost`);
}

/**
 * A work that was purged and came back needs the stages that its surviving edits were made with.
 * The exception is a photo with no copy left: the editing device had not downloaded it, the purge
 * deleted it from the others, and the rollback deleted it from the server.
 */
async function listRecoverableStages(device, work, history) {
  const {transport} = await device.engine.openSession();
  const tokens = work.notes
    .split(' ')
    .filter(token => !history.isDiscarded(token));
  const stages = [];
  for (const stage of history.stagesAtEdits.filter(({token}) =>
    tokens.includes(token),
  )) {
    if (!stage.remoteHash || (await transport.hasFile(stage.remoteHash))) {
      stages.push(stage);
    }
  }
  return stages;
}

async function listExpectedStageIds(device, work, history) {
  const stages = history.purgedWorkIds.has(work.id)
    ? await listRecoverableStages(device, work, history)
    : history.stages.filter(({workId}) => workId === work.id);
  return stages
    .map(({id}) => id)
    .filter(id => !history.deletedStageIds.has(id));
}

async function findLostPhotos(device, {details}, history) {
  const violations = [];
  for (const {work, stages} of details) {
    for (const stageId of await listExpectedStageIds(device, work, history)) {
      const stage = stages.find(({id}) => id === stageId);
      if (!stage || !(await device.files.hasFile(stage.version.rawPath))) {
        violations.push(
          `Work ${work.id} lacks ${stage ? 'the raw file of ' : ''}stage ${stageId}`,
        );
      }
    }
  }
  return violations;
}

/** Returns a description of each broken invariant at the end of a simulation. */
export async function findViolations({devices, history}) {
  const states = await Promise.all(devices.map(readVisibleState));
  const violations = findLostEdits(states[0], history);
  for (const [index, device] of devices.entries()) {
    const {pendingCount, problem} = device.engine.status;
    if (pendingCount > 0 || problem) {
      violations.push(
        `Device ${index} has ${pendingCount} pending records and problem ${problem}`,
      );
    }
    if (states[index].fingerprint !== states[0].fingerprint) {
      violations.push(`Device ${index} differs from device 0`);
    }
    violations.push(...(await findLostPhotos(device, states[index], history)));
  }
  return [...new Set(violations)];
}
