import {createMemoryArchiver} from '../../../dev/services/createMemoryArchiver';

export function createArchiveTestServices({files}) {
  return {archiver: createMemoryArchiver(files, jest.fn())};
}
