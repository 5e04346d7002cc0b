import escapeHtml from 'escape-html';

/** Text that is already markup. Anything else gets escaped. */
class Html {
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}
export type { Html };

type Part = Html | Html[] | string | number | false | null;

function render(part: Part | undefined): string {
  if (Array.isArray(part)) return part.map(render).join('');
  if (part instanceof Html) return part.text;
  return typeof part === 'string' || typeof part === 'number' ? escapeHtml(String(part)) : '';
}

export function html(literals: TemplateStringsArray, ...parts: Part[]): Html {
  return new Html(literals.map((literal, index) => literal + render(parts[index])).join(''));
}

/** For markup from a renderer that has done its own escaping. */
export function trustedHtml(markup: string): Html {
  return new Html(markup);
}
