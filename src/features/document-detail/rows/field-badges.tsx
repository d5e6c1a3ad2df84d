import Languages from 'lucide-react-native/icons/languages';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Badge } from '../../../ui/feedback/badge';
import { useLocale } from '../../../ui/locale-scope';

export function UnconfirmedBadge() {
  const { t } = useLocale();
  return <Badge label={t('document.unconfirmed')} tone="warning" icon={TriangleAlert} />;
}

export function UntranslatedBadge() {
  const { t } = useLocale();
  return <Badge label={t('document.untranslated')} tone="warning" icon={Languages} />;
}
