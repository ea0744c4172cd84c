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
  /🔲|🔳|🔹|🔸|🔟|\d\ufe0f?\u20e3/,
  /\d{1,4}(\.\d{1,3})+\t/,
  /\d{1,4}(\.\d{1,3})*(\.?\)|\.(?!\d))/, // but "1.5 gallons" and "3 tables" keep their number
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

/** These may be a count or an area code: "(2) tables", "200 - tickets", or a spreadsheet's first column. */
const DOUBTFUL_NUMBER = /^(?:\((\d{1,4})\)|(\d{1,4})(?: [-–] |\t))\s*/;

/** They are the list's numbering only if they count up from 1, and start again only at 1. */
function isNumbered(lines: string[]): boolean {
  const numbers = lines.flatMap(
    (line) => DOUBTFUL_NUMBER.exec(line)?.slice(1).filter(Boolean).map(Number) ?? [],
  );
  return (
    numbers.includes(2) && numbers.every((number, index) => number === 1 || number - 1 === numbers[index - 1])
  );
}

function withoutMarkers(line: string): string {
  let text = line.replace(BOLD, '$2$3');
  for (let pass = 0; pass < MOST_MARKERS; pass++)
    text = text.replace(LEADING_MARKER, '').replace(BOLD, '$2$3');
  return text.replace(/\s+/g, ' ').trim();
}

/** The lines that say something, without their bullets, numbers, checkboxes and indents. */
export function readListLines(list: string): ListLine[] {
  const lines = list
    .split(/\r\n|[\n-\r\u2028\u2029]/)
    .map((line) => line.replace(/[\u200b\u2060\ufeff]/g, '').trim());
  const unnumbered = isNumbered(lines) ? lines.map((line) => line.replace(DOUBTFUL_NUMBER, '')) : lines;
  return unnumbered.flatMap((line, index) => {
    const text = withoutMarkers(line.replace(HEADING, ''));
    return RULE.test(text) ? [] : [{ number: index + 1, text, isHeading: HEADING.test(line) }];
  });
}
