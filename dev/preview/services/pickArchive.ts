import {chooseFiles} from './chooseFiles';

export async function pickArchive(): Promise<string | null> {
  const [file] = await chooseFiles('.zip', false);
  return file ? URL.createObjectURL(file) : null;
}
