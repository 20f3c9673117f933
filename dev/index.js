import '../services/native/polyfills';
import '../i18n/polyfills';
import {startApp} from '../navigation/startApp';
import {nativeServices} from '../services/native/nativeServices';
import {FakeBilling} from './FakeBilling';

const {clock, settingsStorage} = nativeServices;

startApp({...nativeServices, billing: new FakeBilling(clock, settingsStorage)});
