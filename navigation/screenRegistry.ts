import {About} from '../views/about/About';
import {BatchReview} from '../views/batch-review/BatchReview';
import {Capture} from '../views/capture/Capture';
import {Collections} from '../views/collections/Collections';
import {CompareStages} from '../views/compare-stages/CompareStages';
import {ConflictReview} from '../views/conflict-review/ConflictReview';
import {Correct} from '../views/correct/Correct';
import {DocumentViewer} from '../views/document-viewer/DocumentViewer';
import {DocumentsSheet} from '../views/documents-sheet/DocumentsSheet';
import {DuplicateNumbers} from '../views/duplicate-numbers/DuplicateNumbers';
import {Export} from '../views/export/Export';
import {AddToCollection} from '../views/library/AddToCollection';
import {CollectionLibrary} from '../views/library/CollectionLibrary';
import {Library} from '../views/library/Library';
import {Licenses} from '../views/licenses/Licenses';
import {SideMenu} from '../views/menu/SideMenu';
import {NewDocument} from '../views/new-document/NewDocument';
import {Paywall} from '../views/paywall/Paywall';
import {PhotoViewer} from '../views/photo-viewer/PhotoViewer';
import {PlaceOnWall} from '../views/place-on-wall/PlaceOnWall';
import {PresetForm} from '../views/preset-form/PresetForm';
import {Presets} from '../views/presets/Presets';
import {PrivacyPolicy} from '../views/privacy-policy/PrivacyPolicy';
import {RecoveryKey} from '../views/recovery-key/RecoveryKey';
import {RestoreArchive} from '../views/restore-archive/RestoreArchive';
import {
  ReconnectSync,
  RestoreLibrary,
} from '../views/restore-library/RestoreLibrary';
import {SavedDocuments} from '../views/saved-documents/SavedDocuments';
import {ScanLabel} from '../views/scan-label/ScanLabel';
import {Settings} from '../views/settings/Settings';
import {SharedFields} from '../views/shared-fields/SharedFields';
import {Studio} from '../views/studio/Studio';
import {Submission} from '../views/submission/Submission';
import {SyncReview} from '../views/sync-review/SyncReview';
import {SyncServer} from '../views/sync-server/SyncServer';
import {Trash} from '../views/trash/Trash';
import {Welcome} from '../views/welcome/Welcome';
import {WorkDetail} from '../views/work-detail/WorkDetail';
import {CaptionForm} from '../views/work-form/CaptionForm';
import {WorkForm} from '../views/work-form/WorkForm';
import type {ScreenRegistry} from './routes';

export const screenRegistry: ScreenRegistry = {
  Welcome: {Component: Welcome, presentation: 'root'},
  SideMenu: {Component: SideMenu, presentation: 'menu'},
  Library: {Component: Library, presentation: 'section'},
  Collections: {Component: Collections, presentation: 'section'},
  Collection: {Component: CollectionLibrary, presentation: 'push'},
  AddToCollection: {Component: AddToCollection, presentation: 'modal'},
  Settings: {Component: Settings, presentation: 'section'},
  About: {Component: About, presentation: 'push'},
  Licenses: {Component: Licenses, presentation: 'push'},
  PrivacyPolicy: {Component: PrivacyPolicy, presentation: 'push'},
  Trash: {Component: Trash, presentation: 'push'},

  Capture: {Component: Capture, presentation: 'modal', isAlwaysDark: true},

  BatchReview: {
    Component: BatchReview,
    presentation: 'modal',
    isAlwaysDark: true,
  },
  Correct: {Component: Correct, presentation: 'modal', isAlwaysDark: true},

  WorkDetail: {Component: WorkDetail, presentation: 'push'},
  WorkForm: {Component: WorkForm, presentation: 'modal'},
  SharedFields: {Component: SharedFields, presentation: 'modal'},
  CaptionForm: {Component: CaptionForm, presentation: 'modal'},
  PhotoViewer: {
    Component: PhotoViewer,
    presentation: 'modal',
    isAlwaysDark: true,
  },
  CompareStages: {
    Component: CompareStages,
    presentation: 'modal',
    isAlwaysDark: true,
  },

  Export: {Component: Export, presentation: 'sheet'},
  Submission: {Component: Submission, presentation: 'push'},

  PlaceOnWall: {
    Component: PlaceOnWall,
    presentation: 'modal',
    isAlwaysDark: true,
  },

  Presets: {Component: Presets, presentation: 'push'},
  PresetForm: {Component: PresetForm, presentation: 'modal'},
  Paywall: {Component: Paywall, presentation: 'modal'},

  Studio: {Component: Studio, presentation: 'section'},
  Documents: {Component: DocumentsSheet, presentation: 'sheet'},
  NewDocument: {Component: NewDocument, presentation: 'modal'},
  DocumentViewer: {Component: DocumentViewer, presentation: 'push'},
  SavedDocuments: {Component: SavedDocuments, presentation: 'push'},
  ScanLabel: {Component: ScanLabel, presentation: 'modal', isAlwaysDark: true},

  RestoreArchive: {Component: RestoreArchive, presentation: 'modal'},

  ConflictReview: {Component: ConflictReview, presentation: 'sheet'},
  DuplicateNumbers: {Component: DuplicateNumbers, presentation: 'push'},
  ReconnectSync: {Component: ReconnectSync, presentation: 'modal'},
  RecoveryKey: {Component: RecoveryKey, presentation: 'push'},
  RestoreLibrary: {Component: RestoreLibrary, presentation: 'modal'},
  SyncReview: {Component: SyncReview, presentation: 'push'},
  SyncServer: {Component: SyncServer, presentation: 'modal'},
};
