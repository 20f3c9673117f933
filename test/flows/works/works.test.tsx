import {describeAdditionalPhotos} from './describeAdditionalPhotos';
import {describeMetadataForm} from './describeMetadataForm';
import {describeSharedFields} from './describeSharedFields';
import {describeStages} from './describeStages';
import {describeWorkDetail} from './describeWorkDetail';

// One test file loads the app once.
describeMetadataForm();
describeSharedFields();
describeWorkDetail();
describeStages();
describeAdditionalPhotos();
