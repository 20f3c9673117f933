import type {WorksServices} from '../../groups/works';

export const worksServices: WorksServices = {};
