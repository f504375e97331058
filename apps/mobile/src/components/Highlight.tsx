import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { splitByMatches } from '../lib/splitByMatches';
import { createStyles } from '../theme/createStyles';

/** The content of an AppText, with the matches of `term` marked. */
export function Highlight({ text, term }: { text: string; term: string | undefined }): ReactNode {
  const styles = useStyles();

  if (!term) {
    return text;
  }
  return splitByMatches(text, term).map((segment, index) => (
    <Text key={index} style={segment.isMatch && styles.match}>
      {segment.text}
    </Text>
  ));
}

const useStyles = createStyles(({ colors }) => ({
  match: { color: colors.accentText, backgroundColor: colors.accentTint },
}));
