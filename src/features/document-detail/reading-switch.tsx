import { SegmentedControl } from '../../ui/controls/segmented-control';
import { useLocale } from '../../ui/locale-scope';
import type { Reading } from './use-reading';

export function ReadingSwitch({ reading }: { reading: Reading }) {
  const { t } = useLocale();
  return (
    <SegmentedControl
      label={t('document.reading')}
      options={reading.languages.map((value) => ({ value, label: t(`common.languageNames.${value}`) }))}
      value={reading.locale.language}
      onChange={reading.select}
    />
  );
}
