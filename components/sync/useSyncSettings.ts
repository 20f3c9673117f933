import {useServices} from '../../helpers/useServices';
import {useStoreSelector} from '../../store/hooks';
import {selectAllSettings} from '../../store/settings';

export function useIsSyncEnabled(): boolean {
  return useStoreSelector(state => selectAllSettings(state).syncEnabled);
}

/** Empty if neither the build nor the user has named a server. */
export function useSyncServerUrl(): string {
  const {defaultSyncServerUrl} = useServices();
  return (
    useStoreSelector(selectAllSettings).syncServerUrl ?? defaultSyncServerUrl
  );
}
