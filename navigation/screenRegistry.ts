import {About} from '../views/about/About';
import {Licenses} from '../views/licenses/Licenses';
import {PrivacyPolicy} from '../views/privacy-policy/PrivacyPolicy';
import {Collections} from '../views/collections/Collections';
import {CollectionLibrary} from '../views/library/CollectionLibrary';
import {Settings} from '../views/settings/Settings';
import {Trash} from '../views/trash/Trash';
import {Library} from '../views/library/Library';
import {SideMenu} from '../views/menu/SideMenu';
import {Welcome} from '../views/welcome/Welcome';
import type {ScreenRegistry} from './routes';
import {archiveScreens} from './screens/archive';
import {billingScreens} from './screens/billing';
import {captureScreens} from './screens/capture';
import {correctScreens} from './screens/correct';
import {documentsScreens} from './screens/documents';
import {exportingScreens} from './screens/exporting';
import {syncScreens} from './screens/sync';
import {wallScreens} from './screens/wall';
import {worksScreens} from './screens/works';

export const screenRegistry = {
  Welcome: {Component: Welcome, presentation: 'root'},
  SideMenu: {Component: SideMenu, presentation: 'menu'},
  Library: {Component: Library, presentation: 'section'},
  Collections: {Component: Collections, presentation: 'section'},
  Collection: {Component: CollectionLibrary, presentation: 'push'},
  Settings: {Component: Settings, presentation: 'section'},
  About: {Component: About, presentation: 'push'},
  Licenses: {Component: Licenses, presentation: 'push'},
  PrivacyPolicy: {Component: PrivacyPolicy, presentation: 'push'},
  Trash: {Component: Trash, presentation: 'push'},
  ...archiveScreens,
  ...billingScreens,
  ...captureScreens,
  ...correctScreens,
  ...documentsScreens,
  ...exportingScreens,
  ...syncScreens,
  ...wallScreens,
  ...worksScreens,
} as ScreenRegistry;
