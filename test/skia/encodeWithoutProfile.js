/** Removes the JPEG segment or the PNG chunk with which CanvasKit tags an sRGB image. */
function removeProfile(bytes) {
  const file = Buffer.from(bytes);
  const isJpeg = file[0] === 0xff;
  // In both formats, four bytes that end with the length precede the identifier.
  const offset = file.indexOf(isJpeg ? 'ICC_PROFILE' : 'sRGB') - 4;
  if (offset < 0) {
    return bytes;
  }
  const length = isJpeg
    ? file.readUInt16BE(offset + 2) + 2
    : file.readUInt32BE(offset) + 12;
  return new Uint8Array(
    Buffer.concat([file.subarray(0, offset), file.subarray(offset + length)]),
  );
}

/** Makes `image` encode as an image without a color space does. */
function encodeWithoutProfile(image) {
  const encodeToBytes = image.encodeToBytes.bind(image);
  image.encodeToBytes = (format, quality) =>
    removeProfile(encodeToBytes(format, quality));
  return image;
}

module.exports = {encodeWithoutProfile};
