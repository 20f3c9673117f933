import type {WorksServices} from '../../../services/groups/works';
import {DateInput} from '../services/DateInput';
import type {CoreStandIns, StandInGroup} from '../StandInGroup';

export function createWorksStandIns(
  _core: CoreStandIns,
): StandInGroup<WorksServices> {
  return {
    services: {datePicker: {kind: 'inline', View: DateInput}},
    controls: null,
  };
}
