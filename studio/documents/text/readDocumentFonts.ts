import type {FontFiles} from '../../../services/FontFiles';
import type {DocumentFontFiles} from './types';

export async function readDocumentFonts(
  fontFiles: FontFiles,
): Promise<DocumentFontFiles> {
  return {
    'Inter-Regular': await fontFiles.readFont('Inter-Regular'),
    'Inter-SemiBold': await fontFiles.readFont('Inter-SemiBold'),
    'SourceSerif4-Regular': await fontFiles.readFont('SourceSerif4-Regular'),
    'SourceSerif4-Italic': await fontFiles.readFont('SourceSerif4-Italic'),
  };
}
