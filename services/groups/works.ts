import type {DatePicker} from '../DatePicker';

export interface WorksServices {
  datePicker: DatePicker;
}
