import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {commonMessages} from '../../i18n/commonMessages';
import type {Correction} from '../../imaging/types';
import {useNavigation} from '../../navigation/useNavigation';
import {useUpdatePendingCorrectionMutation} from '../../store/pendingCaptures';
import {useGetPendingCaptureQuery} from '../../store/photos';
import {EditorLoader} from './EditorLoader';
import {useCancelEditing} from './useCancelEditing';

/** Edits a photo of the review grid, which stays pending. */
export function AdjustMode({
  pendingCaptureId,
}: {
  pendingCaptureId: string;
}): ReactElement {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const cancelEditing = useCancelEditing();
  const [updatePendingCorrection] = useUpdatePendingCorrectionMutation();
  const {data: capture} = useGetPendingCaptureQuery(pendingCaptureId);

  async function storeEdits(correction: Correction): Promise<void> {
    await updatePendingCorrection({
      pendingCaptureId,
      correction,
      confirmsCorners: true,
    }).unwrap();
    await closeScreen();
  }

  return (
    <EditorLoader
      subject={{pendingCaptureId}}
      analysis={capture?.analysis}
      saveLabel={formatMessage(commonMessages.done)}
      onSave={storeEdits}
      onCancel={cancelEditing}
    />
  );
}
