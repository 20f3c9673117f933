const query = new URLSearchParams(window.location.search);

/** Options from the preview's query string. */
export const previewOptions = {
  hasSampleLibrary: query.get('library') === 'sample',
  /** Shows the screen for a database that does not open. */
  isDatabaseFailing: query.get('database') === 'failing',
  width: Number(query.get('width') ?? 390),
  height: Number(query.get('height') ?? 844),
  textScale: Number(query.get('textScale') ?? 1),
};
