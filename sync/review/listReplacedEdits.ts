import type {Catalog} from '../../catalog/Catalog';
import {selectRecords} from '../../catalog/records/readRecords';
import {toCanonicalJson} from '../protocol/records';
import {type CatalogRecord, parseLosingRecord} from '../recordConversion';
import {selectConflictsWithoutCopy} from '../storage/conflictRecords';

/** The losing side of a conflict that has no conflict copy. */
export interface ReplacedEdit {
  conflictId: string;
  loser: CatalogRecord;
  /** Undefined until that record has been pulled. */
  winner: CatalogRecord | undefined;
}

export async function listReplacedEdits({
  database,
}: Catalog): Promise<ReplacedEdit[]> {
  const edits: ReplacedEdit[] = [];
  for (const conflict of await selectConflictsWithoutCopy(database)) {
    const loser = parseLosingRecord(conflict);
    if (loser?.data) {
      const [winner] = await selectRecords(database, loser.type, 'id = ?', [
        loser.id,
      ]);
      edits.push({
        conflictId: conflict.id,
        loser,
        winner: winner as CatalogRecord | undefined,
      });
    }
  }
  // An equal value is hidden and not purged, because after a rollback it can lose again.
  return edits.filter(
    ({loser, winner}) =>
      toCanonicalJson(loser.data) !== toCanonicalJson(winner?.data),
  );
}
