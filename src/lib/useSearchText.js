import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 250;

/** Returns the `fieldProps` of a `SearchField`, and its trimmed `searchText` once typing pauses or is cleared. */
export function useSearchText(initialText = '') {
  const [value, onChangeText] = useState(initialText);
  const [searchText] = useDebounce(value.trim(), DEBOUNCE_MS);
  return { searchText: value && searchText, fieldProps: { value, onChangeText } };
}
