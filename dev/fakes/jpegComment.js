/** Returns a copy of a JPEG with `comment`, ASCII text, before its end marker. */
export function addJpegComment(jpegBytes, comment) {
  const text = Array.from(comment, character => character.charCodeAt(0));
  const tail = [0xff, 0xfe, 0, text.length + 2, ...text, 0xff, 0xd9];
  const bytes = new Uint8Array(jpegBytes.length - 2 + tail.length);
  bytes.set(jpegBytes);
  bytes.set(tail, jpegBytes.length - 2);
  return bytes;
}
