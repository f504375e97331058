import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { StackHeader } from './StackHeader';

interface RemovedStateProps {
  screenTitle: string;
  title: string;
  message: string;
}

/** The whole screen of an item that no longer exists or is not visible. */
export function RemovedState({ screenTitle, title, message }: RemovedStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <StackHeader title={screenTitle} />
      <ScrollContent>
        <EmptyState
          title={title}
          message={message}
          action={
            <Button
              variant="outline"
              label={t('common.goBack')}
              onPress={() => navigation.goBack()}
            />
          }
        />
      </ScrollContent>
    </Screen>
  );
}
