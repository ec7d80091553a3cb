import escapeHtml from 'escape-html';

/** HTML that is safe to insert as it is. */
export interface Markup {
  source: string;
}

type Interpolation = string | Markup | undefined | Interpolation[];

function renderValue(value: Interpolation = ''): string {
  if (typeof value === 'string') return escapeHtml(value);
  return Array.isArray(value) ? value.map((item) => renderValue(item)).join('') : value.source;
}

/** A template tag that escapes every interpolated string. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { source: strings.map((text, index) => text + renderValue(values[index])).join('') };
}
