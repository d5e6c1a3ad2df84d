import BookOpenText from 'lucide-react-native/icons/book-open-text';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Languages from 'lucide-react-native/icons/languages';

import { updateSettings } from '../../database/queries/settings';
import { type Language, LANGUAGES } from '../../domain/language';
import { selectLanguage, type Settings } from '../../domain/settings';
import { CALENDARS } from '../../domain/time';
import { formatDate } from '../../i18n/format-date';
import { OptionRow } from '../../ui/controls/option-row';
import { IconTile } from '../../ui/icon-tile';
import { ListCard } from '../../ui/layout/card';
import { Section } from '../../ui/layout/section';
import { useLocale } from '../../ui/locale-scope';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { useNow, useSettings } from '../shared/use-database-query';

export function LanguageSection() {
  const services = useServices();
  const settings = useSettings();
  const now = useNow();
  const { t, language, calendar } = useLocale();
  const saveSettings = useAction((patch: Partial<Settings>) => updateSettings(services, patch));

  const createLanguageOption = <Value extends Language>(value: Value) => ({
    value,
    label: t(`common.languageNames.${value}`),
  });
  const systemOption = {
    value: 'system' as const,
    label: t('settings.language.system'),
    description: t(`common.languageNames.${selectLanguage(services.device.getLanguageCodes())}`),
  };

  return (
    <Section title={t('settings.language.section')}>
      <ListCard>
        <OptionRow
          title={t('settings.language.title')}
          leading={<IconTile icon={Languages} tone="blue" />}
          options={[systemOption, ...LANGUAGES.map(createLanguageOption)]}
          value={settings.language}
          onSelect={(value) => saveSettings.run({ language: value })}
        />
        {language === 'en' && (
          <OptionRow
            title={t('settings.secondaryReading.title')}
            message={t('settings.secondaryReading.message')}
            leading={<IconTile icon={BookOpenText} tone="violet" />}
            options={[createLanguageOption('ar'), createLanguageOption('fa')]}
            value={settings.secondaryReading}
            onSelect={(value) => saveSettings.run({ secondaryReading: value })}
          />
        )}
        <OptionRow
          title={t('settings.calendar')}
          leading={<IconTile icon={CalendarDays} tone="accent" />}
          options={CALENDARS.map((value) => ({
            value,
            label: t(`common.calendars.${value}`),
            description: formatDate(now.date, { language, calendar: value }),
          }))}
          value={calendar}
          onSelect={(value) => saveSettings.run({ calendar: value })}
        />
      </ListCard>
    </Section>
  );
}
