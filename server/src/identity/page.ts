import { createHash } from 'node:crypto';

import type { FastifyReply, FastifyRequest } from 'fastify';

export type PageLanguage = 'en' | 'ru';

interface Page {
  language: PageLanguage;
  title: string;
  /** Markup, in which every value that came from outside has passed `escapeHtml`. */
  head?: string;
  body: string;
  style?: string;
  script?: string;
}

const BASE_STYLE = `
:root { color-scheme: light dark; --page: #F8FAFC; --text: #0F172A; --soft: #475569 }
@media (prefers-color-scheme: dark) { :root { --page: #0F172A; --text: #F1F5F9; --soft: #94A3B8 } }
* { box-sizing: border-box; margin: 0 }
body { background: var(--page); color: var(--text); font: 1rem/1.45 system-ui, sans-serif }
main { display: grid; gap: 16px; max-width: 440px; margin: auto; padding: 24px 16px }
h1 { font-size: 1.5rem; line-height: 1.2 }
p { color: var(--soft) }`;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

export function pageLanguage(request: FastifyRequest): PageLanguage {
  return request.headers['accept-language']?.startsWith('ru') ? 'ru' : 'en';
}

function hashSource(inline: string): string {
  return `'sha256-${createHash('sha256').update(inline).digest('base64')}'`;
}

/** A page for the web view. It loads nothing, is never cached, and only our own app may frame it. */
export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  const style = BASE_STYLE + (page.style ?? '');
  const policy = [
    "default-src 'none'",
    "base-uri 'none'",
    "frame-ancestors 'self'",
    `style-src ${hashSource(style)}`,
    ...(page.script ? [`script-src ${hashSource(page.script)}`] : []),
  ];
  return reply.type('text/html; charset=utf-8').headers({
    'content-security-policy': policy.join('; '),
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  }).send(`<!doctype html>
<html lang="${page.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${page.head ?? ''}
<title>${page.title}</title>
<style>${style}</style>
</head>
<body>
<main>${page.body}</main>
${page.script ? `<script>${page.script}</script>` : ''}
</body>
</html>`);
}
