import type { ReportGroup, TargetType } from '@degul/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AgeText } from '../../components/AgeText';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useIsOnline } from '../../lib/useIsOnline';
import { buildModeratorItem } from './menuItems';
import { dismissReports } from './moderationActions';
import { ReportedContent } from './ReportedContent';

const urgentReportCount = 3;

const targetIcons: Record<TargetType, IconName> = {
  post: 'image-outline',
  comment: 'chatbubble-outline',
  review: 'star-outline',
  store: 'storefront-outline',
  goods_tag: 'pricetag-outline',
  user: 'person-outline',
};

export function ReportGroupCard({ group }: { group: ReportGroup }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const action = buildModeratorItem(group, group.targetStatus === 'hidden');

  return (
    <Card role="article">
      <Row wrap justify="space-between">
        <Row gap="xs">
          <Icon name={targetIcons[group.targetType]} size={18} color="textSecondary" />
          <AppText weight="bold">{t(`targets.${group.targetType}`)}</AppText>
          <AgeText time={group.createdAt} />
        </Row>
        <Badge
          icon="flag"
          tone={group.reportCount >= urgentReportCount ? 'danger' : 'accent'}
          text={t('reports.count', { count: group.reportCount })}
        />
      </Row>
      <ReportedContent group={group} />
      <Row wrap gap="md">
        {group.reasons.map(({ reason, count }) => (
          <AppText key={reason} variant="caption" color="textSecondary">
            {t(`reasons.${reason}`)}{' '}
            <AppText variant="caption" weight="bold">
              {count}
            </AppText>
          </AppText>
        ))}
        {group.targetStatus === 'deleted' && (
          <Badge isSmall tone="neutral" icon="trash-outline" text={t('reports.targetDeleted')} />
        )}
      </Row>
      {group.state !== 'open' && group.resolvedAt !== undefined && (
        <Row gap="xs">
          <AppText variant="caption" color="textSecondary">
            {t(`reports.${group.state}By`, {
              nickname: group.resolvedBy?.nickname ?? t('common.deletedUser'),
            })}
          </AppText>
          <AgeText time={group.resolvedAt} />
        </Row>
      )}
      <Row>
        {group.targetStatus !== 'deleted' && (
          <Button
            isCompact
            variant={action.isDestructive ? 'danger' : 'tinted'}
            icon={action.icon}
            label={action.label}
            disabled={!isOnline}
            onPress={action.onPress}
            style={styles.button}
          />
        )}
        {group.state === 'open' && (
          <Button
            isCompact
            variant="outline"
            label={t('moderation.dismiss')}
            disabled={!isOnline}
            onPress={() => dismissReports(group)}
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
