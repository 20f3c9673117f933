export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function concatBytes(parts: Uint8Array[]): Uint8Array {
  const result = new Uint8Array(
    parts.reduce((length, part) => length + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

/** Reads a short identifier, one character per byte. It is shorter where `bytes` ends. */
export function readLatin1(
  bytes: Uint8Array,
  offset: number,
  length: number,
): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

export function hasSignature(
  bytes: Uint8Array,
  signature: string,
  offset = 0,
): boolean {
  return readLatin1(bytes, offset, signature.length) === signature;
}

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}
