import type {ComponentType} from 'react';
import type {ArchiveRouteParams} from './routes/archive';
import type {BillingRouteParams} from './routes/billing';
import type {CaptureRouteParams} from './routes/capture';
import type {CorrectRouteParams} from './routes/correct';
import type {DocumentsRouteParams} from './routes/documents';
import type {ExportingRouteParams} from './routes/exporting';
import type {SyncRouteParams} from './routes/sync';
import type {WallRouteParams} from './routes/wall';
import type {WorksRouteParams} from './routes/works';

/** Each route's parameters, which its screen receives as props. */
export interface RouteParams
  extends
    ArchiveRouteParams,
    BillingRouteParams,
    CaptureRouteParams,
    CorrectRouteParams,
    DocumentsRouteParams,
    ExportingRouteParams,
    SyncRouteParams,
    WallRouteParams,
    WorksRouteParams {
  Welcome: undefined;
  SideMenu: undefined;
  Library: undefined;
  Collections: undefined;
  Collection: {collectionId: string};
  Settings: undefined;
  Trash: undefined;
  About: undefined;
  Licenses: undefined;
  PrivacyPolicy: undefined;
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
