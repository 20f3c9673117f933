import './services/native/polyfills';
import './i18n/polyfills';
import {startApp} from './navigation/startApp';
import {nativeServices} from './services/native/nativeServices';

startApp(nativeServices);
