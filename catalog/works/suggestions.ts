import type {Catalog} from '../Catalog';
import {matchesSearch} from '../normalizeText';

export type SuggestionField = 'artist' | 'medium' | 'location' | 'tags';

const MAX_LOADED_COUNT = 1000;
const MAX_SHOWN_COUNT = 6;

/** Returns the values that works outside the trash have in `field`, the most used first. */
export async function listSuggestions(
  catalog: Catalog,
  field: SuggestionField,
): Promise<string[]> {
  const selectValues =
    field === 'tags'
      ? 'SELECT value FROM works, json_each(works.tags)'
      : `SELECT ${field} AS value FROM works`;
  const rows = await catalog.database.selectRows<{value: string}>(
    `${selectValues} WHERE deleted = 0 AND value != ''
     GROUP BY value ORDER BY count(*) DESC, max(updatedAt) DESC LIMIT ${MAX_LOADED_COUNT}`,
  );
  return rows.map(row => row.value);
}

/** Returns the first few suggestions that match `typedText` and differ from it. */
export function filterSuggestions(
  suggestions: string[],
  typedText: string,
): string[] {
  return suggestions
    .filter(
      suggestion =>
        suggestion !== typedText.trim() && matchesSearch(suggestion, typedText),
    )
    .slice(0, MAX_SHOWN_COUNT);
}
