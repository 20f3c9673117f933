import {describeAccess} from './describeAccess';
import {describeBatch} from './describeBatch';
import {describeGuidance} from './describeGuidance';
import {describeShutter} from './describeShutter';
import {describeWhiteBalance} from './describeWhiteBalance';

// One test file loads the app once.
describeAccess();
describeGuidance();
describeShutter();
describeWhiteBalance();
describeBatch();
