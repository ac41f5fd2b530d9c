import { useDeferredValue, useState } from 'react';

import type { Shelf } from '../../../lib/library/entries';

type Search = {
  query: string;
  /** The field holds its own text, so it is emptied by a new key. */
  fieldKey: number;
  onType: (text: string) => void;
};

/** The search ends when a route or a folder is added, which it would probably hide. */
export function useLibrarySearch(shelves: readonly Shelf[]): Search {
  const size = shelves.reduce((sum, { routes }) => sum + 1 + routes.length, 0);
  const [knownSize, setKnownSize] = useState(size);
  const [typed, onType] = useState('');
  const [fieldKey, setFieldKey] = useState(0);
  const deferred = useDeferredValue(typed);

  if (size !== knownSize) {
    setKnownSize(size);
    if (size > knownSize && typed !== '') {
      onType('');
      setFieldKey(fieldKey + 1);
    }
  }

  // An ended search must not lag, or the list could not scroll to what is new.
  return { query: typed && deferred.trim(), fieldKey, onType };
}
