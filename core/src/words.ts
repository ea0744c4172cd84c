export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

const numbers = new Intl.NumberFormat('en-US');

/** "1 task", "2,000 tasks", or with an odd plural, "3 people". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${numbers.format(count)} ${count === 1 ? one : many}`;
}

/** What two spellings of one name share: "Café " and "cafe" give the same key. */
export function matchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Whether every word of a search stands somewhere in the texts. */
export function matchesSearch(search: string, texts: (string | null | undefined)[]): boolean {
  const haystack = matchKey(texts.join(' '));
  return matchKey(search)
    .split(' ')
    .every((word) => haystack.includes(word));
}

/** "Sat · 2–6 PM · Blacktop", without the parts that are missing. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "A, B and C". Hermes has no Intl.ListFormat. */
function listOf(parts: string[]): string {
  return [parts.slice(0, -1).join(', '), ...parts.slice(-1)].filter(Boolean).join(' and ');
}

/** "3 tasks and 1 signup" from `{ task: 3, file: 0, signup: 1 }`. */
export function listCounts(counts: Record<string, number>): string {
  return listOf(Object.entries(counts).flatMap(([noun, count]) => (count > 0 ? countOf(count, noun) : [])));
}
