/** @jsxRuntime automatic @jsxImportSource preact */
// The one layout of everything that is printed or saved as a PDF.
import { joinDetails } from '@bunting/core';
import type { FastifyReply } from 'fastify';
import type { ComponentChildren, VNode } from 'preact';
import { contentPolicy, hashSource } from '../http/security-headers';
import { Flags, HTML_MIME, readStyleSheet, renderDocument } from './html';

const STYLES = readStyleSheet('printout.css');
const POLICY = contentPolicy({ 'style-src': hashSource(STYLES) });

/** Past this many characters at its top, a poster is set in smaller type to stay on one page. */
const WORDY = 160;

interface PrintoutProps {
  caption: string;
  title: string;
  details: string[];
  /** Large and centred, for a wall. */
  poster?: boolean;
  children: ComponentChildren;
}

export function Printout({ caption, title, details, poster, children }: PrintoutProps): VNode {
  const posterClass = [caption, title, ...details].join('').length > WORDY ? 'poster wordy' : 'poster';
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <style dangerouslySetInnerHTML={{ __html: STYLES }} />
      </head>
      <body class={poster ? posterClass : undefined}>
        <header>
          <Flags />
          <p class="soft">{caption}</p>
          <h1>{title}</h1>
          {poster ? details.map((detail) => <p>{detail}</p>) : <p>{joinDetails(...details)}</p>}
        </header>
        <main>{children}</main>
      </body>
    </html>
  );
}

export function sendPrintout(reply: FastifyReply, printout: VNode): FastifyReply {
  return reply.type(HTML_MIME).header('content-security-policy', POLICY).send(renderDocument(printout));
}
