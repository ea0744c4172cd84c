import type { EmailBlock, EmailColumn, EmailContent, EmailLink } from './content';

function linkAsText({ label, url }: EmailLink): string {
  return `${label}: ${url}`;
}

function columnAsText({ label, lines }: EmailColumn): string {
  return `${label}: ${lines.join(' · ')}`;
}

function blockAsText(block: EmailBlock): string {
  switch (block.type) {
    case 'paragraph':
    case 'code':
      return block.text;
    case 'card':
      return [block.title, ...block.lines, ...(block.links ?? []).map(linkAsText)].join('\n');
    case 'change':
      return blockAsText({ ...block, type: 'card', lines: [block.before, block.after].map(columnAsText) });
    case 'button':
      return linkAsText(block);
  }
}

export function emailAsText({ heading, blocks, footer }: EmailContent): string {
  return [heading, ...blocks.map(blockAsText), footer].filter(Boolean).join('\n\n');
}
