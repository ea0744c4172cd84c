/** @jsxRuntime automatic @jsxImportSource preact */
// Mail apps drop style sheets and SVG, so styles are inline and the flags are letters.
import { flagColors, palette } from '@bunting/core';
import type { ComponentChildren, VNode } from 'preact';
import { renderDocument } from '../documents/html';
import type { EmailBlock, EmailColumn, EmailContent, EmailLink } from './content';

const styles = {
  body: `margin:0;background:${palette.page}`,
  column: `max-width:520px;margin:0 auto;padding:16px 20px 28px;color:${palette.ink};font:16px/1.45 -apple-system,system-ui,Roboto,Arial,sans-serif;word-break:break-word`,
  flags: 'font-size:24px;letter-spacing:2px',
  small: `margin:12px 0 0;font-size:14px;color:${palette.inkSoft}`,
  heading: 'margin:2px 0 16px;font-size:24px;line-height:1.25',
  paragraph: 'margin:0 0 16px',
  card: `margin:0 0 16px;padding:16px;background:${palette.card};border:1px solid ${palette.line};border-radius:16px`,
  code: 'font-size:32px;font-weight:700;letter-spacing:6px;text-align:center',
  link: `display:inline-block;padding:12px 20px 4px 0;color:${palette.actionInk};font-weight:600`,
  button: `display:inline-block;padding:14px 24px;border-radius:16px;background:${palette.action};color:${palette.onSolid};font-weight:600;text-align:center;text-decoration:none`,
  columns: 'width:100%;margin-top:8px;border-spacing:0;table-layout:fixed;font-size:15px',
  before: `padding:10px 10px 10px 0;vertical-align:top;color:${palette.inkSoft}`,
  after: `padding:10px;vertical-align:top;border-radius:12px;background:${palette.goodWash};color:${palette.goodInk}`,
  columnLabel: 'font-size:13px',
};

function withBreaks(text: string): ComponentChildren {
  return text.split('\n').map((line, index) => [index > 0 && <br />, line]);
}

function Card(props: { title: string; links?: EmailLink[]; children: ComponentChildren }): VNode {
  return (
    <div style={styles.card}>
      <strong>{props.title}</strong>
      {props.children}
      {props.links?.map(({ label, url }) => (
        <a href={url} style={styles.link}>
          {label}
        </a>
      ))}
    </div>
  );
}

function Column({ side, label, lines }: EmailColumn & { side: 'before' | 'after' }): VNode {
  const Emphasis = side === 'before' ? 's' : 'strong';
  return (
    <td style={styles[side]}>
      <div style={styles.columnLabel}>{label}</div>
      <Emphasis>{withBreaks(lines.join('\n'))}</Emphasis>
    </td>
  );
}

function blockAsHtml(block: EmailBlock): VNode {
  switch (block.type) {
    case 'paragraph':
      return <p style={styles.paragraph}>{withBreaks(block.text)}</p>;
    case 'code':
      return <p style={`${styles.card};${styles.code}`}>{block.text}</p>;
    case 'card':
      return (
        <Card {...block}>
          <div>{withBreaks(block.lines.join('\n'))}</div>
        </Card>
      );
    case 'change':
      return (
        <Card {...block}>
          <table role="presentation" style={styles.columns}>
            <tr>
              <Column side="before" {...block.before} />
              <Column side="after" {...block.after} />
            </tr>
          </table>
        </Card>
      );
    case 'button':
      return (
        <p style={styles.paragraph}>
          <a href={block.url} style={styles.button}>
            {block.label}
          </a>
        </p>
      );
  }
}

export function emailAsHtml({
  language,
  subject,
  senderName,
  heading,
  blocks,
  footer,
}: EmailContent): string {
  return renderDocument(
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{subject}</title>
      </head>
      <body style={styles.body}>
        <div role="main" style={styles.column}>
          <div aria-hidden="true" style={styles.flags}>
            {flagColors.map((color) => (
              <span style={`color:${color}`}>▼</span>
            ))}
          </div>
          <p style={styles.small}>{senderName}</p>
          <h1 style={styles.heading}>{heading}</h1>
          {blocks.map(blockAsHtml)}
          {footer && <p style={styles.small}>{footer}</p>}
        </div>
      </body>
    </html>,
  );
}
