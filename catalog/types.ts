import type {Correction} from '../imaging/types';

export const WORK_STATUSES = [
  'draft',
  'in_progress',
  'finished',
  'for_sale',
  'sold',
  'gifted',
  'archived',
] as const;
export type WorkStatus = (typeof WORK_STATUSES)[number];

export const LENGTH_UNITS = ['cm', 'in', 'mm'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

/** Physical size, stored as entered. */
export interface Dimensions {
  height: number | null;
  width: number | null;
  depth: number | null;
  unit: LengthUnit;
}

/** The fields of a work that the user edits. */
export interface WorkFields extends Dimensions {
  title: string;
  artist: string;
  medium: string;
  year: number | null;
  notes: string;
  tags: string[];
  status: WorkStatus;
  inventoryNumber: string | null;
  price: number | null;
  /** ISO 4217 code. */
  currency: string;
  location: string;
  edition: string;
  inscriptions: string;
}

/** Times are ISO 8601 strings in UTC. */
export interface Work extends WorkFields {
  id: string;
  currentVersionId: string | null;
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
  syncState: SyncState;
}

/** An immutable rendering of a raw photo. Paths are relative to the storage root. */
export interface ImageVersion extends Correction {
  id: string;
  workId: string;
  stageId: string | null;
  rawPath: string;
  correctedPath: string;
  thumbPath: string;
  widthPx: number;
  heightPx: number;
  createdAt: string;
}
