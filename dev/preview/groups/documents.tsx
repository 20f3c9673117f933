import type {DocumentsServices} from '../../../services/groups/documents';
import type {CoreStandIns, StandInGroup} from '../StandInGroup';

export function createDocumentsStandIns(
  _core: CoreStandIns,
): StandInGroup<DocumentsServices> {
  return {services: {}, controls: null};
}
