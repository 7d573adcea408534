import type { FastifyReply } from 'fastify';
import { createHash } from 'node:crypto';

/** Text that is already HTML. Everything else is escaped on its way into a page. */
export class Markup {
  constructor(readonly source: string) {}
}

type Part = Markup | string | number | false | null | undefined | Part[];

function sourceOf(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  if (part === false || part === null || part === undefined) return '';
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function html(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(
    strings.map((text, index) => text.replace(/\n\s*/g, '\n') + sourceOf(parts[index])).join(''),
  );
}

export interface Page {
  title: string;
  /** The server's own CSS and script, never anyone's input. */
  style: string;
  script?: string;
  body: Markup;
}

export function documentOf({ title, style, script, body }: Page): string {
  return html`<!doctype html>
    <html lang="id">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${new Markup(`<style>${style}</style>`)}
      </head>
      <body>
        ${body} ${script && new Markup(`<script>${script}</script>`)}
      </body>
    </html>`.source;
}

/** The address is the resident's only secret, so the page loads nothing from elsewhere and tells no one of it. */
export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  const scriptHash = createHash('sha256')
    .update(page.script ?? '')
    .digest('base64');
  const policy = `default-src 'none'; script-src 'sha256-${scriptHash}'; style-src 'unsafe-inline'; img-src 'self' data:; connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`;
  return reply
    .type('text/html; charset=utf-8')
    .headers({
      'content-security-policy': policy,
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
    })
    .send(documentOf(page));
}
