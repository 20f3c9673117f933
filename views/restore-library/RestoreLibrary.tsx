import {useState, type ReactElement} from 'react';
import {useNavigation} from '../../navigation/useNavigation';
import {useFindRecoveryKeyQuery} from '../../store/sync';
import {ConnectionForm} from './ConnectionForm';
import {RestoreProgress} from './RestoreProgress';

export function RestoreLibrary(): ReactElement {
  const [localWorkIds, setLocalWorkIds] = useState<string[] | null>(null);
  return localWorkIds ? (
    <RestoreProgress localWorkIds={localWorkIds} />
  ) : (
    <ConnectionForm
      purpose="restore"
      initialKey=""
      onConnect={setLocalWorkIds}
    />
  );
}

/** A phone that was restored from a backup has lost its token, but may still have the key. */
export function ReconnectSync(): ReactElement {
  const {closeScreen} = useNavigation();
  const {data: recoveryKey} = useFindRecoveryKeyQuery();
  return (
    <ConnectionForm
      purpose="reconnect"
      initialKey={recoveryKey ?? ''}
      onConnect={closeScreen}
    />
  );
}
