import { useEffect, useEffectEvent } from 'react';

/** Calls `onSelect` as soon as `suggestion` is defined. */
export function useAutoSelect<Suggestion>(
  suggestion: Suggestion | undefined,
  onSelect: (suggestion: Suggestion) => void,
): void {
  const handleSelect = useEffectEvent(onSelect);

  useEffect(() => {
    if (suggestion !== undefined) {
      handleSelect(suggestion);
    }
  }, [suggestion]);
}
