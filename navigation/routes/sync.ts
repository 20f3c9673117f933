export interface SyncRouteParams {
  RestoreLibrary: undefined;
}
