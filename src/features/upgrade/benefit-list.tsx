import type { LucideIcon } from 'lucide-react-native';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { IconTile } from '../../ui/icon-tile';
import { ListCard } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { useLocale } from '../../ui/locale-scope';
import type { Tone } from '../../ui/theme/tokens';
import { useAnalyzerAvailability } from './use-analyzer-availability';

const BENEFITS = [
  { name: 'unlimited', icon: InfinityIcon, tone: 'accent' },
  { name: 'export', icon: Share, tone: 'blue' },
  { name: 'management', icon: ListPlus, tone: 'warning' },
] as const satisfies { name: string; icon: LucideIcon; tone: Tone }[];

export function BenefitList() {
  const { t } = useLocale();
  const availability = useAnalyzerAvailability();
  return (
    <ListCard>
      {BENEFITS.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          title={t(`upgrade.benefits.${name}.title`)}
          subtitle={t(`upgrade.benefits.${name}.description`)}
          leading={<IconTile icon={icon} tone={tone} />}
        />
      ))}
      <ListRow
        title={t('upgrade.ai.title')}
        subtitle={availability && t(`upgrade.ai.${availability}`)}
        leading={<IconTile icon={Sparkles} tone={availability === 'unsupported' ? 'neutral' : 'violet'} />}
      />
    </ListCard>
  );
}
