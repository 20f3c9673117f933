export interface WallServices {}
