import towns from '@/assets/towns.json';
import type { Town } from '@/types/geo';

const MAX_RESULT_COUNT = 8;

let searchIndex: { town: Town; searchText: string }[] | undefined;

/** Ranks prefix matches first. Within each rank it keeps the file's order, largest town first. */
export function searchTowns(query: string): Town[] {
  const text = normalizeSearchText(query);
  if (!text) return [];
  searchIndex ??= towns.map((town) => ({
    town,
    searchText: normalizeSearchText(`${town.name} ${town.state}`),
  }));

  const prefixMatches: Town[] = [];
  const otherMatches: Town[] = [];
  for (const { town, searchText } of searchIndex) {
    const matchIndex = searchText.indexOf(text);
    if (matchIndex === 0) prefixMatches.push(town);
    // The state can narrow a match, as in "richmond nsw", but cannot be the whole match.
    else if (matchIndex > 0 && matchIndex < searchText.lastIndexOf(' ')) otherMatches.push(town);
  }
  return [...prefixMatches, ...otherMatches].slice(0, MAX_RESULT_COUNT);
}

function normalizeSearchText(text: string): string {
  // On Hermes `normalize` calls into the platform, so it runs only on text that is not ASCII.
  return text
    .replace(/[^ -~]+/g, (characters) => characters.normalize('NFKD'))
    .replace(/[\u0300-\u036f'’‘ʼ`,]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
