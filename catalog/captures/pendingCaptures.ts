import type {PhotoAnalysis, PhotoInfo} from '../../imaging/ImageProcessor';
import type {Correction} from '../../imaging/types';
import type {SqlValue} from '../../services/SqlConnection';
import type {Catalog} from '../Catalog';
import {
  decodeRow,
  encodeRow,
  JSON_LIST,
  replaceRow,
  type Columns,
  type SqlRow,
} from '../database/columns';
import type {SqlExecutor} from '../database/openDatabase';
import {runTransaction} from '../database/runTransaction';
import {RecordNotFoundError} from '../errors';
import {deleteUnreferencedFiles} from '../files/deleteUnreferencedFiles';
import {getAdjustments} from '../images/corrections';
import type {StageKind} from '../types';

export type CaptureTarget =
  {kind: 'newWork'} | {kind: StageKind; workId: string};

/** A stored photo that the user has not yet saved or discarded. */
export interface PendingCapture {
  id: string;
  /** Shared by the photos of one import or one camera session. */
  batchId: string;
  batchIndex: number;
  source: 'camera' | 'import';
  fileName: string;
  target: CaptureTarget;
  rawPath: string;
  photo: PhotoInfo;
  analysis: PhotoAnalysis;
  correction: Correction;
  createdAt: string;
}

export interface PendingCorrection {
  pendingCaptureId: string;
  correction: Correction;
  /** The user has checked the corners, so they are no longer uncertain. */
  confirmsCorners?: boolean;
}

const COLUMNS: Columns<PendingCapture> = {
  id: 'scalar',
  batchId: 'scalar',
  batchIndex: 'scalar',
  source: 'scalar',
  fileName: 'scalar',
  target: 'json',
  rawPath: 'scalar',
  photo: 'json',
  analysis: 'json',
  correction: 'json',
  createdAt: 'scalar',
};

async function selectPendingCaptures(
  executor: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
): Promise<PendingCapture[]> {
  const rows = await executor.selectRows<SqlRow>(
    `SELECT * FROM pending_captures WHERE ${condition}
     ORDER BY min(createdAt) OVER (PARTITION BY batchId), batchId, batchIndex, createdAt`,
    parameters,
  );
  return rows.map(row => decodeRow<PendingCapture>(COLUMNS, row));
}

export function putPendingCapture(
  executor: SqlExecutor,
  capture: PendingCapture,
): Promise<void> {
  return replaceRow(executor, 'pending_captures', encodeRow(COLUMNS, capture));
}

/** Throws `RecordNotFoundError` once the capture is saved or discarded. */
export async function getPendingCapture(
  executor: SqlExecutor,
  pendingCaptureId: string,
): Promise<PendingCapture> {
  const [capture] = await selectPendingCaptures(executor, 'id = ?', [
    pendingCaptureId,
  ]);
  if (!capture) {
    throw new RecordNotFoundError('pending capture', pendingCaptureId);
  }
  return capture;
}

/** Returns one batch, or all batches from the oldest. A batch is in picker or shutter order. */
export function listPendingCaptures(
  catalog: Catalog,
  batchId?: string,
): Promise<PendingCapture[]> {
  return batchId === undefined
    ? selectPendingCaptures(catalog.database, 'TRUE', [])
    : selectPendingCaptures(catalog.database, 'batchId = ?', [batchId]);
}

export function updatePendingCorrection(
  catalog: Catalog,
  {pendingCaptureId, correction, confirmsCorners}: PendingCorrection,
): Promise<void> {
  return runTransaction(catalog, async transaction => {
    const capture = await getPendingCapture(transaction, pendingCaptureId);
    const analysis = confirmsCorners
      ? {...capture.analysis, hasUncertainCorners: false}
      : capture.analysis;
    await putPendingCapture(transaction, {...capture, analysis, correction});
  });
}

/** Gives a capture's light and color to the rest of its batch. Each keeps its corners and rotation. */
export function applyAdjustmentsToBatch(
  catalog: Catalog,
  pendingCaptureId: string,
): Promise<void> {
  return runTransaction(catalog, async transaction => {
    const {batchId, correction} = await getPendingCapture(
      transaction,
      pendingCaptureId,
    );
    const batch = await selectPendingCaptures(transaction, 'batchId = ?', [
      batchId,
    ]);
    for (const capture of batch) {
      await putPendingCapture(transaction, {
        ...capture,
        correction: {...capture.correction, ...getAdjustments(correction)},
      });
    }
  });
}

export async function discardPendingCaptures(
  catalog: Catalog,
  pendingCaptureIds: string[],
): Promise<void> {
  const condition = `id IN ${JSON_LIST}`;
  const parameters = [JSON.stringify(pendingCaptureIds)];
  const rawPaths = await runTransaction(catalog, async transaction => {
    const captures = await selectPendingCaptures(
      transaction,
      condition,
      parameters,
    );
    await transaction.runStatement(
      `DELETE FROM pending_captures WHERE ${condition}`,
      parameters,
    );
    return captures.map(capture => capture.rawPath);
  });
  await deleteUnreferencedFiles(catalog, rawPaths);
}
