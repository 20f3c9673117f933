import {describeBatchFields} from './describeBatchFields';
import {describeEditing} from './describeEditing';
import {describeImport} from './describeImport';
import {describeReviewGrid} from './describeReviewGrid';
import {describeSavingAndLeaving} from './describeSavingAndLeaving';

// One test file loads the app once.
describeImport();
describeEditing();
describeSavingAndLeaving();
describeReviewGrid();
describeBatchFields();
