// The demo's receipts, flyer and contract, drawn in code.
import { amountAsTyped, palette } from '@bunting/core';
import sharp from 'sharp';
import type { Content } from '../../server/src/files/vet-upload';

async function picture(background: string, drawing: string): Promise<Content> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" text-anchor="middle">${drawing}</svg>`;
  return {
    mime: 'image/jpeg',
    bytes: await sharp(Buffer.from(svg)).flatten({ background }).jpeg().toBuffer(),
  };
}

export function drawReceipt(store: string, item: string, cents: number): Promise<Content> {
  return picture(
    palette.inkFaint,
    `<rect x="80" y="40" width="440" height="720" fill="white"/>
     <path d="M110 220H490M110 420H490" stroke="black" stroke-width="3" stroke-dasharray="10"/>
     <path d="M150 660H450" stroke="black" stroke-width="70" stroke-dasharray="4 6 10 4 3 8"/>
     <g font-family="monospace" font-size="28">
       <text x="300" y="170" font-size="48" font-weight="bold">${store.toUpperCase()}</text>
       <text x="300" y="330">${item}</text>
       <text x="300" y="510" font-size="40" font-weight="bold">TOTAL ${amountAsTyped(cents)}</text>
     </g>`,
  );
}

export function drawFlyer(title: string, line: string): Promise<Content> {
  const flags = [palette.action, palette.caution, palette.good, palette.info, palette.dangerInk].map(
    (fill, index) => `<path d="M${index * 120} 110h120l-60 130z" fill="${fill}"/>`,
  );
  return picture(
    palette.page,
    `${flags.join('')}
     <g font-family="sans-serif" font-size="30">
       <text x="300" y="430" font-size="58" font-weight="bold" fill="${palette.action}">${title}</text>
       <text x="300" y="510">${line}</text>
     </g>`,
  );
}

/** A PDF of one page, with lines of plain ASCII. */
export function writePdf(lines: string[]): Content {
  const text = `BT /F1 16 Tf 28 TL 72 720 Td ${lines.map((line) => `(${line}) '`).join(' ')} ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${text.length} >>\nstream\n${text}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let offsets = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    offsets += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return { mime: 'application/pdf', bytes: Buffer.from(body + offsets + trailer) };
}
