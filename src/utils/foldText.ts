const NON_PRINTABLE_ASCII = /[^ -~]/;

export function isPrintableAscii(text: string): boolean {
  return !NON_PRINTABLE_ASCII.test(text);
}

/** Converts `text` to lower case, removes accents and replaces full-width characters. */
export function foldText(text: string): string {
  const plainText = isPrintableAscii(text)
    ? text
    : text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  return plainText.toLowerCase();
}
