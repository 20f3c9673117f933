import type {WorksServices} from '../../groups/works';
import {createDatePicker} from '../createDatePicker';

export const worksServices: WorksServices = {datePicker: createDatePicker()};
