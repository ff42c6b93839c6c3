export const toDataView = bytes =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const getAscii = (bytes, offset, length) =>
  String.fromCharCode(...bytes.subarray(offset, offset + length));

export const hasPrefix = (bytes, prefix) =>
  getAscii(bytes, 0, prefix.length) === prefix;

export function concatBytes(head, tail) {
  const bytes = new Uint8Array(head.length + tail.length);
  bytes.set(head);
  bytes.set(tail, head.length);
  return bytes;
}
