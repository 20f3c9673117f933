import type {PhotoInfo} from '../../imaging/ImageProcessor';

export const TEMPORARY_DIRECTORY = 'temporary';

/** A file in one of these directories is kept only while a row refers to it. */
export const LIBRARY_DIRECTORIES = [
  'raw',
  'corrected',
  'thumbnails',
  'certificates',
  'documents',
];

export const RAW_PATH_PATTERN = /^raw\/[0-9a-f]{64}\.(jpg|png|webp)$/;
export const THUMBNAIL_PATH_PATTERN = /^thumbnails\/[0-9a-f]{64}\.jpg$/;
export const CERTIFICATE_PATH_PATTERN = /^certificates\/[0-9a-f]{64}\.pdf$/;
export const CORRECTED_PATH_PATTERN = /^corrected\/[\w-]+\.jpg$/;

export function getRawPath(
  sha256: string,
  format: PhotoInfo['format'],
): string {
  return `raw/${sha256}.${format === 'jpeg' ? 'jpg' : format}`;
}

export function getThumbnailPath(sha256: string): string {
  return `thumbnails/${sha256}.jpg`;
}

export function getCertificatePath(sha256: string): string {
  return `certificates/${sha256}.pdf`;
}

export function getCorrectedPath(versionId: string): string {
  return `corrected/${versionId}.jpg`;
}

export function getDocumentPath(documentId: string): string {
  return `documents/${documentId}.pdf`;
}

/** Returns the SHA-256 digest in the path of a raw file, thumbnail or certificate. */
export function getFileHash(path: string): string {
  return path.slice(path.indexOf('/') + 1, path.lastIndexOf('.'));
}
