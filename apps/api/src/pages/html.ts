const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that `html` inserts without escaping. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | Html[] | string | number;

function toMarkup(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every interpolated string, for text and quoted attribute values. */
export function html(template: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: template }, ...values.map(toMarkup)) };
}
