import type { Review } from '@degul/api-client';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { removeReview } from '../../api/reviews';
import { AgeText } from '../../components/AgeText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MoreButton } from '../../components/MoreButton';
import type { MenuItem } from '../../components/overlays/MenuSheet';
import { openSheet } from '../../components/overlays/sheetState';
import { Row } from '../../components/Row';
import { HiddenBadge } from '../moderation/HiddenBadge';
import { buildContentMenuItems } from '../moderation/menuItems';
import { StoreChip } from '../posts/StoreChip';
import { Byline } from '../profile/Byline';
import { buildAuthorMenuItems } from '../writes/authorMenuItems';
import { ReviewSheet } from './ReviewSheet';
import { Stars } from './Stars';

export const ReviewCard = memo(function ReviewCard({
  review,
  showsStore,
}: {
  review: Review;
  showsStore?: boolean;
}): ReactNode {
  const { t } = useTranslation();

  function getMenuItems(): MenuItem[] {
    const authorItems = buildAuthorMenuItems(
      'review',
      () => openSheet(<ReviewSheet storeId={review.storeId} review={review} />),
      () => removeReview(review),
    );
    return buildContentMenuItems('review', review, authorItems);
  }

  return (
    <Card role="article">
      <HiddenBadge content={review} />
      <Byline
        author={review.author}
        menu={<MoreButton label={t('reviews.options')} getItems={getMenuItems} />}
      >
        <Row wrap gap="xs">
          <Stars rating={review.rating} />
          <AgeText time={review.createdAt} isEdited={review.editedAt !== undefined} />
        </Row>
      </Byline>
      <AppText>{review.text}</AppText>
      {showsStore && (
        <Row>
          <StoreChip content={review} />
        </Row>
      )}
    </Card>
  );
});
