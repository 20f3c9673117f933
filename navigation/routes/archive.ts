export interface ArchiveRouteParams {
  RestoreArchive: undefined;
}
