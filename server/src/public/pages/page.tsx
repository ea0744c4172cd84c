/** @jsxRuntime automatic @jsxImportSource preact */
// The frame of every public page. Style and script are inline, so that a page paints from one request.
import { flagColors, LANGUAGES, palette, type Language } from '@bunting/core';
import type { FastifyReply } from 'fastify';
import type { ComponentChildren, VNode } from 'preact';
import { Flags, HTML_MIME, readAsset, readStyleSheet, renderDocument } from '../../documents/html';
import { contentPolicy, hashSource } from '../../http/security-headers';

const STYLES = readStyleSheet('public.css');
const SCRIPT = readAsset('public.js');
const FAVICON = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 16 16"><path d="M1 1h14L8 15z" fill="${flagColors[0]}"/></svg>`,
)}`;

const POLICY = contentPolicy({
  'style-src': hashSource(STYLES),
  'script-src': hashSource(SCRIPT),
  'img-src': 'data:',
  'form-action': "'self'",
});

interface PageProps {
  language: Language;
  title: string;
  /** What a chat shows under the title in its preview of the link. */
  summary?: string;
  footer?: ComponentChildren;
  children: ComponentChildren;
}

export function Page({ language, title, summary, footer, children }: PageProps): VNode {
  return (
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta name="theme-color" content={palette.page} />
        <title>{title}</title>
        {summary && [
          <meta property="og:title" content={title} />,
          <meta property="og:description" name="description" content={summary} />,
        ]}
        <link rel="icon" href={FAVICON} />
        <style dangerouslySetInnerHTML={{ __html: STYLES }} />
      </head>
      <body>
        <Flags />
        <main>{children}</main>
        {footer && <footer class="soft">{footer}</footer>}
        <script dangerouslySetInnerHTML={{ __html: SCRIPT }} />
      </body>
    </html>
  );
}

export function otherLanguages(language: Language): Language[] {
  return LANGUAGES.filter((other) => other !== language);
}

export function asPage(reply: FastifyReply): FastifyReply {
  return reply.type(HTML_MIME).header('content-security-policy', POLICY);
}

export function sendPage(reply: FastifyReply, page: VNode): FastifyReply {
  return asPage(reply).send(renderDocument(page));
}

/** After a POST, so that reloading the page that follows submits nothing. */
export function seeOther(reply: FastifyReply, path: string): FastifyReply {
  return reply.redirect(path, 303);
}
