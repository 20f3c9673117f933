/** Opens the browser's file dialog. Resolves with no files if it is cancelled. */
export function chooseFiles(
  accept: string,
  allowsMultiple: boolean,
): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: allowsMultiple,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}
