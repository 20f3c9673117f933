export interface ShareSheet {
  /**
   * Opens the system share sheet, and resolves also when the user dismisses it.
   * `paths` must be under `CACHE_DIRECTORY`. Recipients see their base names.
   */
  shareFiles(paths: string[]): Promise<void>;
}
