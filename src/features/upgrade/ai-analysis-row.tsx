import Sparkles from 'lucide-react-native/icons/sparkles';

import { SwitchRow } from '../../ui/controls/switch-row';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/layout/list-row';
import { useLocale } from '../../ui/locale-scope';
import { setAiEnabled } from '../../use-cases/ai/set-ai-enabled';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { useIsPaid, useSettings } from '../shared/use-database-query';
import { useAnalyzerAvailability } from './use-analyzer-availability';

/** Has a switch only where the model can run. Otherwise it gives the reason. */
export function AiAnalysisRow() {
  const services = useServices();
  const { t } = useLocale();
  const { aiEnabled } = useSettings();
  const isPaid = useIsPaid();
  const availability = useAnalyzerAvailability();
  const changeSetting = useAction((isEnabled: boolean) => setAiEnabled(services, isEnabled));

  const isAvailable = availability === 'available';
  const rowProps = {
    title: t('upgrade.ai.title'),
    subtitle: availability && t(`upgrade.ai.${availability}`),
    leading: <IconTile icon={Sparkles} tone={isAvailable ? 'violet' : 'neutral'} />,
  };
  return isAvailable ? (
    <SwitchRow {...rowProps} value={isPaid && aiEnabled} onChange={changeSetting.run} />
  ) : (
    <ListRow {...rowProps} />
  );
}
