import type { SearchScope } from '@degul/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RemovableChip } from '../../components/RemovableChip';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { clearRecentSearches, removeRecentSearch, useRecentSearches } from './recentSearches';

export function RecentSearchSection({
  scope,
  onSelect,
}: {
  scope: SearchScope;
  onSelect: (term: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const searches = useRecentSearches((state) => state[scope]);

  return (
    searches.length > 0 && (
      <Section
        title={t('search.recent')}
        action={
          <TextButton label={t('search.clearAll')} onPress={() => clearRecentSearches(scope)} />
        }
      >
        <Row wrap>
          {searches.map((recent) => (
            <RemovableChip
              key={recent.term}
              icon="time-outline"
              text={recent.term}
              onPress={() => onSelect(recent.term)}
              onRemove={() => removeRecentSearch(recent)}
            />
          ))}
        </Row>
      </Section>
    )
  );
}
