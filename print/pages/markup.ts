/** HTML that is safe to insert into a page. */
export class Markup {
  constructor(readonly html: string) {}
}

export type MarkupValue = string | number | Markup | Markup[];

const SPECIAL_CHARACTERS = /[&<>"']/g;

function renderValue(value: MarkupValue): string {
  if (value instanceof Markup) return value.html;
  if (Array.isArray(value)) return value.map((item) => item.html).join("");
  return String(value).replace(SPECIAL_CHARACTERS, (character) => `&#${character.charCodeAt(0)};`);
}

/** The template tag for all pages. It escapes every value that is not already Markup. */
export function html(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return new Markup(
    literals.reduce((text, literal, index) => text + renderValue(values[index - 1]) + literal),
  );
}
