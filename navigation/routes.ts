import type {ComponentType} from 'react';
import type {CaptureTarget} from '../catalog/captures/pendingCaptures';
import type {DocumentKind} from '../studio/documents/types';
import type {PresetDraft} from '../studio/presets/presets';

/** Each route's parameters, which its screen receives as props. */
export interface RouteParams {
  Welcome: undefined;
  SideMenu: undefined;
  Library: undefined;
  Collections: undefined;
  Collection: {collectionId: string};
  AddToCollection: {collectionId: string};
  Settings: undefined;
  Trash: undefined;
  About: undefined;
  Licenses: undefined;
  PrivacyPolicy: undefined;

  /** `batchId` continues a batch that is under review. */
  Capture: {target: CaptureTarget; batchId?: string};

  Correct:
    | {mode: 'save'; pendingCaptureIds: string[]}
    | {mode: 'adjust'; pendingCaptureId: string}
    | {mode: 'recorrect'; versionId: string};
  /** `savedWorkIds` are the works of this batch that Correct has already saved. */
  BatchReview: {batchId: string; savedWorkIds?: string[]};

  WorkDetail: {workId: string};
  /** For a new work, closing the form opens Work Detail. */
  WorkForm: {workId: string; isNew: boolean};
  /** For new works, the form also assigns consecutive inventory numbers. */
  SharedFields: {workIds: string[]; isNew: boolean};
  /** Steps through the works, for a title and a size each. */
  CaptionForm: {workIds: string[]};
  /** Opens at `stageId`, and swipes through the stages and then the additional photos. */
  PhotoViewer: {workId: string; stageId: string};
  /** Compares the newest stage with `stageId`, or else with the oldest. */
  CompareStages: {workId: string; stageId?: string};

  Export: {
    workIds: string[];
    /** Exports this stage or additional photo instead of the current image. */
    stageId?: string;
  };
  Submission: {workIds: string[]};

  PlaceOnWall: {workId: string};

  /** `onEntitled` continues the action that needed Studio, after the Paywall has closed. */
  Paywall: {onEntitled?: () => void};
  Presets: undefined;
  /** `onSave` receives the saved fields, for a form that applies the new preset at once. */
  PresetForm: {
    preset: PresetDraft;
    onSave?: (fields: PresetDraft['fields']) => void;
  };

  Studio: undefined;
  ScanLabel: undefined;
  Documents: {workIds: string[]};
  /** Without `workIds`, the screen asks for the works first. */
  NewDocument: {kind: DocumentKind; workIds: string[]};
  DocumentViewer: {documentId: string};
  SavedDocuments: undefined;

  RestoreArchive: undefined;

  ConflictReview: {workId: string};
  DuplicateNumbers: {
    /** Limits the screen to this work's inventory number. */
    workId?: string;
    /** Works that joined an existing library. They are the first to be offered a new number. */
    localWorkIds?: string[];
  };
  ReconnectSync: undefined;
  RecoveryKey: undefined;
  RestoreLibrary: undefined;
  SyncReview: undefined;
  SyncServer: {enablesSync: boolean};
}

export type RouteName = keyof RouteParams;

export type RouteArguments<Name extends RouteName = RouteName> = {
  [Key in Name]: RouteParams[Key] extends undefined
    ? [name: Key]
    : [name: Key, params: RouteParams[Key]];
}[Name];

/**
 * - `root`: stands alone.
 * - `menu`: the side menu.
 * - `section`: the first screen of the stack beside the menu.
 * - `push`: added to the stack of the screen that opens it.
 * - `modal`: covers the display, and has no back swipe. Forms use it.
 * - `sheet`: a bottom sheet inside the screen that opens it.
 */
export type Presentation =
  'root' | 'menu' | 'section' | 'push' | 'modal' | 'sheet';

export type ScreenRegistry = {
  [Name in RouteName]: {
    Component: ComponentType<
      RouteParams[Name] extends object ? RouteParams[Name] : object
    >;
    presentation: Presentation;
    isAlwaysDark?: boolean;
  };
};

export interface Route {
  name: RouteName;
  params?: object;
  /** The component ID of the screen that is revealed when this one closes. */
  openerId?: string;
}
