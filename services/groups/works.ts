export interface WorksServices {}
