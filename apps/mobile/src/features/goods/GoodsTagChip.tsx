import type { GoodsTag } from '@degul/api-client';
import { radii, sizes, spacing } from '@degul/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { openSheet } from '../../components/overlays/sheetState';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { useCurrentTime } from '../../lib/useCurrentTime';
import { createStyles } from '../../theme/createStyles';
import { formatStockReport, getFreshness } from './freshness';
import { FreshnessText } from './FreshnessText';
import { GoodsTagSheet } from './GoodsTagSheet';
import { useFindNearby } from './useFindNearby';

export function GoodsTagChip({ tag }: { tag: GoodsTag }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const findNearby = useFindNearby();
  const currentTime = useCurrentTime();
  const freshness = getFreshness(tag.lastReport, currentTime);
  const isHidden = tag.status === 'hidden';
  const state = isHidden ? t('moderation.hidden') : formatStockReport(tag.lastReport, currentTime);

  return (
    <Touchable
      label={`${tag.label}, ${tag.count}, ${state}`}
      layoutHeight={sizes.chip}
      onPress={() => openSheet(<GoodsTagSheet tag={tag} onFindNearby={findNearby} />)}
      style={styles.target}
    >
      <Row
        style={[
          styles.chip,
          freshness === 'today' && styles.fresh,
          freshness === 'outdated' && styles.outdated,
        ]}
      >
        <AppText
          variant="caption"
          weight={freshness === 'outdated' ? 'regular' : 'bold'}
          color={freshness === 'outdated' ? 'textSecondary' : 'text'}
          numberOfLines={1}
        >
          {tag.label}
        </AppText>
        <View style={[styles.count, freshness === 'today' && styles.freshCount]}>
          <AppText variant="small">{tag.count}</AppText>
        </View>
        <View>
          {isHidden ? (
            <AppText variant="small" color="dangerText">
              {state}
            </AppText>
          ) : (
            <FreshnessText report={tag.lastReport} />
          )}
        </View>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { maxWidth: '100%' },
  chip: {
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  fresh: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
  outdated: { borderStyle: 'dashed', borderColor: colors.borderStrong },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceSubtle,
  },
  freshCount: { backgroundColor: colors.surface },
}));
