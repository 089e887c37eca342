import type { IdentityMessage } from '@car-marketplace/contract/identity/records';
import type { FastifyReply } from 'fastify';

import { escapeHtml, type PageLanguage, sendPage } from './page';

const WORDS = {
  en: { title: 'Returning to the app', hint: 'If nothing happens, close this page.' },
  ru: { title: 'Возвращаемся в приложение', hint: 'Если ничего не происходит, закройте страницу.' },
};

// A message, because Android's web view misses or repeats redirects. A frame tells only a parent
// of our own origin.
const TELL_THE_APP = `
var read = function (name) {
  var meta = document.querySelector('meta[name="identity-' + name + '"]');
  return meta ? meta.content : undefined;
};
var message = JSON.stringify({ outcome: read('outcome'), proof: read('proof') });
var tell = function () {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else if (window.parent !== window) window.parent.postMessage(message, location.origin);
  else setTimeout(tell, 250);
};
tell();`;

export function sendClosingPage(
  reply: FastifyReply,
  message: IdentityMessage,
  language: PageLanguage,
): FastifyReply {
  const { title, hint } = WORDS[language];
  return sendPage(reply, {
    language,
    title,
    head: Object.entries(message)
      .map(([name, value]) => `<meta name="identity-${name}" content="${escapeHtml(value)}">`)
      .join('\n'),
    body: `<h1>${title}</h1><p>${hint}</p>`,
    style: 'main { padding-top: 30vh; text-align: center }',
    script: TELL_THE_APP,
  });
}
