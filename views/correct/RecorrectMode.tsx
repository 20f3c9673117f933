import type {ReactElement} from 'react';
import type {Correction} from '../../imaging/types';
import {useNavigation} from '../../navigation/useNavigation';
import {useRecorrectVersionMutation} from '../../store/imageVersions';
import {EditorLoader} from './EditorLoader';
import {useCancelEditing} from './useCancelEditing';

/** Edits a saved image, starting again from its raw photo. */
export function RecorrectMode({versionId}: {versionId: string}): ReactElement {
  const {closeScreen} = useNavigation();
  const cancelEditing = useCancelEditing();
  const [recorrectVersion] = useRecorrectVersionMutation();

  async function saveVersion(
    correction: Correction,
    isEdited: boolean,
  ): Promise<void> {
    if (isEdited) {
      await recorrectVersion({versionId, correction}).unwrap();
    }
    await closeScreen();
  }

  return (
    <EditorLoader
      subject={{versionId}}
      onSave={saveVersion}
      onCancel={cancelEditing}
    />
  );
}
