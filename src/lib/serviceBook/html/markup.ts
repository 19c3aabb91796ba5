/** HTML source, which `html` inserts without escaping. */
export interface Markup {
  source: string;
}

/** A string is text. `false`, `null` and `undefined` render nothing. */
export type Content = Markup | string | number | false | null | undefined | Content[];

const SPECIAL_CHARACTERS = /[&<>"']/g;

function toCharacterReference(character: string): string {
  return `&#${character.charCodeAt(0)};`;
}

function toSource(content: Content): string {
  if (typeof content === 'string') return content.replace(SPECIAL_CHARACTERS, toCharacterReference);
  if (typeof content === 'number') return String(content);
  if (Array.isArray(content)) return content.map(toSource).join('');
  return content ? content.source : '';
}

/** A template tag that escapes every interpolated string, so that user text cannot become markup. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  let source = '';
  for (let index = 0; index < literals.length; index++) {
    source += literals[index] + toSource(values[index]);
  }
  return { source };
}

/** iOS loads no `file:` image. Base64 has no special characters, so it skips the escaping pass. */
export function renderInlineJpeg(base64: string): Markup {
  return { source: `<img alt="" src="data:image/jpeg;base64,${base64}" />` };
}
