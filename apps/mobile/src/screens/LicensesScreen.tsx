import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { ListRow } from '../components/ListRow';
import { Sheet } from '../components/overlays/Sheet';
import { openSheet } from '../components/overlays/sheetState';
import { RowGroup } from '../components/RowGroup';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { StackHeader } from '../components/StackHeader';
import licenses from '../features/settings/licenses.json';

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <StackHeader title={t('settings.licenses')} />
      <ScrollContent>
        <AppText color="textSecondary">{t('settings.dataCredits')}</AppText>
        <RowGroup>
          {licenses.map(({ name, license, text }) => (
            <ListRow
              key={name}
              icon="cube-outline"
              tone="neutral"
              label={name}
              detail={license}
              onPress={() =>
                openSheet(
                  <Sheet isTall title={name}>
                    <AppText variant="caption">{text}</AppText>
                  </Sheet>,
                )
              }
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
