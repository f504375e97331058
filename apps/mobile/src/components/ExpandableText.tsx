import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Row } from './Row';
import { TextButton } from './TextButton';

const collapsedLineCount = 4;
const maxUncollapsedLength = 220;

export function ExpandableText({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && text.length > maxUncollapsedLength;

  return (
    <>
      <AppText numberOfLines={isCollapsed ? collapsedLineCount : undefined}>{text}</AppText>
      {isCollapsed && (
        <Row>
          <TextButton label={t('common.showMore')} onPress={() => setIsExpanded(true)} />
        </Row>
      )}
    </>
  );
}
