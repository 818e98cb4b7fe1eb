import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import type { Config } from '../config';
import { html, type Html } from './html';
import { STYLESHEET } from './stylesheet';

export type Operator = Pick<Config, 'operatorName' | 'supportContact'>;

/** Allows the inline stylesheet and nothing else: no script, image, font or frame. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLESHEET).digest('base64')}'`,
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

// Outside an `html` template, where Prettier would add whitespace and so change the hash.
const STYLE_ELEMENT: Html = { markup: `<style>${STYLESHEET}</style>` };

const WORDMARK = html`<svg viewBox="0 0 63 7" role="img" aria-label="PitSplit">
  <path
    class="pit"
    d="M0 0h6v1h-6zM0 4h6v1h-6zM0 1h2v3h-2zM0 5h2v2h-2zM5 1h2v3h-2zM9 0h6v1h-6zM9 6h6v1h-6zM11 1h2v5h-2zM17 0h6v1h-6zM19 1h2v6h-2z"
  />
  <path
    class="split"
    d="M25 0h4v1h-4zM24 1h2v2h-2zM24 5h2v1h-2zM28 1h2v1h-2zM25 3h5v1h-5zM25 6h5v1h-5zM29 4h2v2h-2zM32 0h6v1h-6zM32 4h6v1h-6zM32 1h2v3h-2zM32 5h2v2h-2zM37 1h2v3h-2zM41 0h2v6h-2zM41 6h6v1h-6zM49 0h6v1h-6zM49 6h6v1h-6zM51 1h2v5h-2zM57 0h6v1h-6zM59 1h2v6h-2z"
  />
</svg>`;

function renderContactSection({ operatorName, supportContact }: Operator): Html {
  const contact = supportContact
    ? html`Write to <a href="mailto:${supportContact}">${supportContact}</a>.`
    : html`No contact address is set. Ask whoever gave you the app.`;
  return html`<section class="card">
    <h2>Contact</h2>
    <p>
      This PitSplit server is run by <strong>${operatorName ?? 'its operator'}</strong>. ${contact}
    </p>
  </section>`;
}

/**
 * Links are relative, so that they also work when a proxy serves the API under a path prefix.
 * `rootPath` leads from the page to the API's root.
 */
export function renderPage(
  title: string,
  content: Html,
  operator: Operator,
  rootPath = '',
): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · PitSplit</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>${WORDMARK}</header>
        <main>
          <h1>${title}</h1>
          ${content} ${renderContactSection(operator)}
        </main>
        <footer>
          <a href="${rootPath}privacy">Privacy policy</a>
          <a href="${rootPath}account-deletion">Delete your account</a>
        </footer>
      </body>
    </html>`.markup;
}

export function sendPage(reply: FastifyReply, page: string): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', CONTENT_SECURITY_POLICY)
    .send(page);
}
