import type { ReactNode } from 'react';

import { countCharacters } from '../lib/text';
import { useIsNarrowScreen } from '../lib/useIsNarrowScreen';
import { AppText } from './AppText';
import { ProgressRing } from './ProgressRing';
import { Row } from './Row';

export function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactNode {
  const isNarrow = useIsNarrowScreen();
  const characterCount = countCharacters(text);
  const isOverLimit = characterCount > limit;

  return (
    <Row>
      <AppText variant="caption" color="textSecondary">
        <AppText variant="caption" weight="bold" color={isOverLimit ? 'dangerText' : 'text'}>
          {characterCount}
        </AppText>
        {`/${limit}`}
      </AppText>
      {!isNarrow && (
        <ProgressRing
          fraction={characterCount / limit}
          color={isOverLimit ? 'dangerText' : 'primary'}
        />
      )}
    </Row>
  );
}
