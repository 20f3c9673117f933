import type {PhotoInfo} from '../imaging/ImageProcessor';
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

export const ADDITIONAL_PHOTO_KINDS = ['back', 'signature', 'detail'] as const;
export type AdditionalPhotoKind = (typeof ADDITIONAL_PHOTO_KINDS)[number];
export type StageKind = 'stage' | AdditionalPhotoKind;

/** `local` has never reached the sync server, and `pending` has changed since it last did. */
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

/** The stored content of a work. Times here and below are ISO 8601 strings in UTC. */
export interface WorkData extends WorkFields {
  id: string;
  currentVersionId: string | null;
  /** False while the newest stage supplies the current image. */
  hasChosenStage: boolean;
  createdAt: string;
  /** True while the work is in the trash. */
  deleted: boolean;
  deletedAt: string | null;
}

export interface Work extends WorkData {
  updatedAt: string;
  syncState: SyncState;
}

/** A dated photo of a work: an entry of its timeline, or an additional photo. */
export interface Stage {
  id: string;
  workId: string;
  kind: StageKind;
  /** Empty until the user names it. */
  label: string;
  capturedAt: string;
  /** Counts from 0 in order of creation, and breaks ties in `capturedAt`. */
  order: number;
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
  photo: PhotoInfo;
  /** The losing side of a sync conflict. Set only on a conflict copy, which has no stage. */
  conflictingWork: WorkData | null;
  createdAt: string;
}

export type Thumbnail = Pick<
  ImageVersion,
  'thumbPath' | 'widthPx' | 'heightPx'
> & {
  versionId: string;
};

export interface Collection {
  id: string;
  name: string;
  createdAt: string;
}

export interface WorkCollection {
  /** `<workId>:<collectionId>` */
  id: string;
  workId: string;
  collectionId: string;
}

export type PresetFields = Partial<Omit<WorkFields, 'inventoryNumber'>>;

export interface MetadataPreset {
  id: string;
  name: string;
  fields: PresetFields;
}

export type CertifiedFacts = Dimensions &
  Pick<
    WorkData,
    | 'artist'
    | 'title'
    | 'year'
    | 'medium'
    | 'edition'
    | 'inscriptions'
    | 'inventoryNumber'
    | 'currentVersionId'
  >;

export interface Certificate {
  id: string;
  workId: string;
  serial: string;
  issuedAt: string;
  pdfPath: string;
  /** The work as it was when the certificate was issued. */
  facts: CertifiedFacts;
}
