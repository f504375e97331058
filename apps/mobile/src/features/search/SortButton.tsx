import type { PostSort } from '@degul/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { MenuSheet } from '../../components/overlays/MenuSheet';
import { openSheet } from '../../components/overlays/sheetState';
import { Row } from '../../components/Row';

const sortIcons: Record<PostSort, IconName> = {
  newest: 'time-outline',
  likes: 'heart-outline',
  comments: 'chatbubble-outline',
  views: 'eye-outline',
};

export function SortButton({
  sort,
  onChange,
}: {
  sort: PostSort;
  onChange: (sort: PostSort) => void;
}): ReactNode {
  const { t } = useTranslation();
  const items = (Object.keys(sortIcons) as PostSort[]).map((option) => ({
    label: t(`sorts.${option}`),
    icon: sortIcons[option],
    isSelected: option === sort,
    worksOffline: true,
    onPress: () => onChange(option),
  }));

  return (
    <Row>
      <Chip
        icon="swap-vertical"
        text={t(`sorts.${sort}`)}
        label={`${t('search.sortBy')}: ${t(`sorts.${sort}`)}`}
        onPress={() => openSheet(<MenuSheet title={t('search.sortBy')} items={items} />)}
      />
    </Row>
  );
}
