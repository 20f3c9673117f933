export interface DocumentsRouteParams {
  Studio: undefined;
  ScanLabel: undefined;
  Documents: {workIds: string[]};
}
