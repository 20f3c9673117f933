import {describeCollections} from './describeCollections';
import {describeLaunch} from './describeLaunch';
import {describeLibrary} from './describeLibrary';
import {describeSelection} from './describeSelection';
import {describeSettings} from './describeSettings';
import {describeTrash} from './describeTrash';

// One test file loads the app once.
describeLaunch();
describeLibrary();
describeSelection();
describeCollections();
describeTrash();
describeSettings();
