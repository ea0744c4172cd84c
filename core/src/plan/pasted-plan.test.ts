import { expect, test } from 'vitest';
import { pastedTextField } from './pasted-plan';

const CLEAN = [
  { areaName: 'Food', titles: ['Order ice', 'Buy plates'] },
  { areaName: 'Games', titles: ['Book DJ'] },
];

test.each([
  ['plain', 'Food:\nOrder ice\nBuy plates\nGames:\nBook DJ'],
  [
    'Windows line ends and a byte order mark',
    '\ufeffFood:\r\nOrder ice\r\nBuy plates\r\n\r\nGames:\r\nBook DJ\r\n',
  ],
  [
    'indents and blank lines',
    '\n  Food : \n\n\t Order ice \n\u00a0\u00a0Buy\u00a0 plates\n \nGames:\n    Book DJ',
  ],
  ['bullets', '• Food:\n  - Order ice\n  *Buy plates\n▪ Games:\n◦Book DJ'],
  ['numbers', '1. Food:\n1.1. Order ice\n1.2) Buy plates\n2) Games:\na. Book DJ'],
  ['numbers in brackets or a column', 'Food:\n(1) Order ice\n(2) Buy plates\nGames:\n1\tBook DJ'],
  ['emoji', 'Food:\n1️⃣ Order ice\n2️⃣ Buy plates\nGames:\n🔲 Book DJ'],
  ['checkboxes', 'Food:\n- [ ] Order ice\n[x] Buy plates\nGames:\n☑️ Book DJ'],
  ['Markdown', '## Food\n* Order ice\n* Buy plates\n---\n**Games:**\n1. [ ] Book DJ'],
  ["Word's lists", 'I.\tFood:\n\uf0b7\tOrder ice\no\tBuy plates\nII.\tGames:\n2.1\tBook DJ'],
  ['an area named twice', 'Food:\nOrder ice\nGames:\nBook DJ\nFOOD:\nBuy plates'],
])('reads a plan with %s', (_form, text) => {
  expect(pastedTextField.parse(text)).toEqual(CLEAN);
});

test("a number that is not the list's own numbering stays", () => {
  const [{ titles }] = pastedTextField.parse(
    '- (914) 555-0100 bounce house\n200 - raffle tickets\n(2) folding tables\n24\tcupcakes',
  );
  expect(titles).toEqual([
    '(914) 555-0100 bounce house',
    '200 - raffle tickets',
    '(2) folding tables',
    '24 cupcakes',
  ]);
});

test('strips markers and keeps numbers that are part of a task', () => {
  const kept = [
    '3 tables for cake walk',
    'Call at 3:30',
    '1.5 gallons of lemonade',
    '2 - 3 coolers',
    'J. Smith brings the tent',
    '+1 table',
    '50/50 raffle',
  ];
  expect(pastedTextField.parse(['1. Order ice', '- [ ] Book DJ', ...kept].join('\n'))).toEqual([
    { areaName: null, titles: ['Order ice', 'Book DJ', ...kept] },
  ]);
});

test.each([
  [' \n- \n', 'Paste your list here.'],
  [`Order ice\n\n${'x'.repeat(201)}`, 'Line 3: Use at most 200 characters.'],
  ['task\n'.repeat(2001), 'An event can hold at most 2,000 tasks.'],
])('refuses list %# with its cause', (text, message) => {
  expect(pastedTextField.safeParse(text).error.issues.map((issue) => issue.message)).toEqual([message]);
});
