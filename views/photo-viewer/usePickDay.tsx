import {endOfDay} from 'date-fns/endOfDay';
import {min} from 'date-fns/min';
import {set} from 'date-fns/set';
import {useShowSheet} from '../../components/sheets/SheetHost';
import {useServices} from '../../helpers/useServices';
import type {DateRequest} from '../../services/DatePicker';
import {DateDialog} from './DateDialog';

/**
 * Returns a function that asks for a day up to today, and resolves with `value` moved to that day.
 * The time of day stays, because it orders the photos of one day.
 */
export function usePickDay(): (value: Date) => Promise<Date | undefined> {
  const {clock, datePicker} = useServices();
  const showSheet = useShowSheet();

  function pickDate(request: DateRequest): Promise<Date | undefined> {
    if (datePicker.kind === 'dialog') {
      return datePicker.pickDate(request);
    }
    return showSheet<Date>(closeSheet => (
      <DateDialog
        {...request}
        Calendar={datePicker.View}
        onClose={closeSheet}
      />
    ));
  }

  return async value => {
    const day = await pickDate({
      value,
      maximumDate: endOfDay(clock.getTimeMs()),
    });
    if (!day) {
      return undefined;
    }
    const movedValue = set(value, {
      year: day.getFullYear(),
      month: day.getMonth(),
      date: day.getDate(),
    });
    // A time later today would sort after the next photo that is taken.
    return min([movedValue, clock.getTimeMs()]);
  };
}
