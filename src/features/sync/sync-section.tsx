import { Section } from '../../ui/layout/section';
import { useLocale } from '../../ui/locale-scope';
import { SyncCard } from './sync-card';

export function SyncSection() {
  const { t } = useLocale();
  return (
    <Section title={t('sync.section')}>
      <SyncCard />
    </Section>
  );
}
