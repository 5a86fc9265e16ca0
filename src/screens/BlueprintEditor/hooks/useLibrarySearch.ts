import { useCallback, useRef, useState } from 'react';

import { suggestParts, type PartIdentity } from '@/services/editor/partSearch';
import { MAX_DRAFT_TEXT_LENGTH } from '@/types/draft';

import type { PartFormMethods } from './usePartForm';

interface LibrarySearchState {
  query: string;
  suggestedParts: PartIdentity[];
  /** Selects the first suggestion and the color that `text` names, so most parts need no tap. */
  changeQuery: (text: string) => void;
  selectPart: (part: PartIdentity) => void;
}

/** `initialIdentity` is selected while the query is empty. */
export function useLibrarySearch(
  form: PartFormMethods,
  initialIdentity: PartIdentity,
): LibrarySearchState {
  const [query, setQuery] = useState(() => form.getValues('name'));
  const [suggestion, setSuggestion] = useState(() => suggestParts(query));
  const pickedColorHexRef = useRef(form.getValues('colorHex'));

  const selectPart = useCallback(
    ({ name, code }: PartIdentity) => {
      form.setValue('name', name);
      form.setValue('code', code);
      form.clearErrors(['name', 'code', 'root']);
    },
    [form],
  );

  /** The query's color applies only while the query names it: "tank" starts as "tan". */
  function applyQueryColor(queryColorHex: string | undefined): void {
    const colorHex = form.getValues('colorHex');
    if (colorHex !== suggestion.colorHex) {
      pickedColorHexRef.current = colorHex;
    }
    form.setValue('colorHex', queryColorHex ?? pickedColorHexRef.current, { shouldValidate: true });
  }

  function changeQuery(text: string): void {
    const nextQuery = text.slice(0, MAX_DRAFT_TEXT_LENGTH);
    const nextSuggestion = suggestParts(nextQuery);
    setQuery(nextQuery);
    setSuggestion(nextSuggestion);
    selectPart(nextQuery.trim() === '' ? initialIdentity : nextSuggestion.parts[0]);
    if (nextSuggestion.colorHex !== suggestion.colorHex) {
      applyQueryColor(nextSuggestion.colorHex);
    }
  }

  return { query, suggestedParts: suggestion.parts, changeQuery, selectPart };
}
