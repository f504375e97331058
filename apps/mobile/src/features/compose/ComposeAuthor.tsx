import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMember } from '../../auth/session';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';

interface ComposeAuthorProps {
  /** The store that a store post is published under. */
  storeName?: string;
  isDraftSaved?: boolean;
}

export function ComposeAuthor({ storeName, isDraftSaved }: ComposeAuthorProps): ReactNode {
  const { t } = useTranslation();
  const member = useMember();

  return (
    <Row gap="md">
      {storeName ? (
        <IconTile icon="storefront" tone="accent" size={44} />
      ) : (
        <Avatar uri={member?.avatarUrl} />
      )}
      <View style={styles.texts}>
        <AppText weight="bold" numberOfLines={1}>
          {storeName ?? member?.nickname}
        </AppText>
        {isDraftSaved && (
          <AppText variant="caption" color="textSecondary">
            {t('compose.draftSaved')}
          </AppText>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
