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

function toMarkup(value: Html | string | number): string {
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every interpolated string, for text and quoted attribute values. */
export function html(template: TemplateStringsArray, ...values: (Html | string | number)[]): Html {
  return { markup: String.raw({ raw: template }, ...values.map(toMarkup)) };
}
