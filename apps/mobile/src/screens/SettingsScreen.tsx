import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember } from '../auth/session';
import { Field } from '../components/Field';
import type { IconName } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { RowGroup } from '../components/RowGroup';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { SegmentedControl } from '../components/SegmentedControl';
import { StackHeader } from '../components/StackHeader';
import { type LegalPage, openLegalPage } from '../features/links/links';
import { type LanguagePreference, useLanguagePreference } from '../i18n/language';
import { useServices } from '../services/context';
import { type ThemePreference, useThemePreference } from '../theme/useTheme';

const themePreferences: ThemePreference[] = ['system', 'light', 'dark'];
const languagePreferences: LanguagePreference[] = ['system', 'en', 'ko'];

const legalPages: { page: LegalPage; icon: IconName }[] = [
  { page: 'community-standards', icon: 'people-outline' },
  { page: 'terms', icon: 'document-text-outline' },
  { page: 'privacy', icon: 'lock-closed-outline' },
  { page: 'contact', icon: 'mail-outline' },
];

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const member = useMember();
  const theme = useThemePreference();
  const language = useLanguagePreference();

  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScrollContent>
        <Field label={t('settings.theme')}>
          <SegmentedControl
            values={themePreferences}
            selected={theme.preference}
            getLabel={(value) => t(`settings.themes.${value}`)}
            onSelect={(preference) => useThemePreference.setState({ preference })}
          />
        </Field>
        <Field label={t('settings.language')}>
          <SegmentedControl
            values={languagePreferences}
            selected={language.preference}
            getLabel={(value) => t(`settings.languages.${value}`)}
            onSelect={(preference) => useLanguagePreference.setState({ preference })}
          />
        </Field>
        {member && (
          <RowGroup>
            <ListRow
              icon="ban-outline"
              label={t('blocks.title')}
              onPress={() => navigation.navigate('BlockedMembers')}
            />
          </RowGroup>
        )}
        <RowGroup>
          {legalPages.map(({ page, icon }) => (
            <ListRow
              key={page}
              role="link"
              icon={icon}
              tone="neutral"
              trailingIcon="open-outline"
              label={t(`legal.${page}`)}
              onPress={() => openLegalPage(services, page)}
            />
          ))}
          <ListRow
            icon="code-slash-outline"
            tone="neutral"
            label={t('settings.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
