// Lists as people type or paste them, from notes, chats, word processors and spreadsheets.

export interface ListLine {
  /** Counted from 1, blank lines included, as an editor would show it. */
  number: number;
  text: string;
  /** Marked as a heading in Markdown. */
  isHeading: boolean;
}

const MARKERS = [
  /[•◦▪▫‣⁃·∙●○■□◆◇❖➢➤►▶→☐☑☒✓✔✅⬜◻❏❑\uf000-\uf0ff]\ufe0f?/, // the last range is Word's symbol fonts
  /[-–—*+>](?![\d$])/, // but "+1 table" and "-5 degrees" keep their sign
  /\[[ xX✓]?\]|\([ xX]\)/,
  /\d{1,4}(\.\d{1,3})*\.?\t/,
  /\(?\d{1,4}(\.\d{1,3})*(\.?\)|\.(?!\d))/, // but "1.5 gallons" and "3 tables" keep their number
  /\d{1,4} [-–] (?!\d)/,
  /\(?([a-zA-Z]|[ivx]{2,4})\)\s/,
  /([a-z]|[ivx]{2,4})\.\s/,
  /([A-Z]\.|[IVX]{2,4}\.|o|§)\t/, // only before a tab: "J. Smith" is a name
];

const LEADING_MARKER = new RegExp(`^(${MARKERS.map(({ source }) => source).join('|')})\\s*`);
/** As in `1. - [ ] Order ice`. */
const MOST_MARKERS = 3;
const HEADING = /^#{1,6}\s+/;
const BOLD = /^(\*{1,2}|__)([^*_]+)\1(:?)$/;
const RULE = /^[-–—*_=\s]*$/;

function withoutMarkers(line: string): string {
  let text = line.replace(BOLD, '$2$3');
  for (let pass = 0; pass < MOST_MARKERS; pass++)
    text = text.replace(LEADING_MARKER, '').replace(BOLD, '$2$3');
  return text.replace(/\s+/g, ' ').trim();
}

/** The lines that say something, without their bullets, numbers, checkboxes and indents. */
export function readListLines(list: string): ListLine[] {
  return list.split(/\r\n|[\n-\r\u2028\u2029]/).flatMap((raw, index) => {
    const line = raw.replace(/[\u200b\u2060\ufeff]/g, '').trim();
    const text = withoutMarkers(line.replace(HEADING, ''));
    return RULE.test(text) ? [] : [{ number: index + 1, text, isHeading: HEADING.test(line) }];
  });
}
