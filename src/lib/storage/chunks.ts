/**
 * Android cannot read back a value above about 2 MB. A UTF-16 code unit takes at most three UTF-8
 * bytes, so a chunk of this length stays under 500 KB.
 */
export const MAX_CHUNK_LENGTH = 160_000;

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Splits `text` into chunks of at most `MAX_CHUNK_LENGTH`, never inside a surrogate pair. */
export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const limitIndex = startIndex + MAX_CHUNK_LENGTH;
    const endIndex = isHighSurrogate(text.charCodeAt(limitIndex - 1)) ? limitIndex - 1 : limitIndex;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}
