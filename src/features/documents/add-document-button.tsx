import Plus from 'lucide-react-native/icons/plus';

import { IconButton } from '../../ui/controls/icon-button';
import { useLocale } from '../../ui/locale-scope';
import { useCapture } from '../capture/use-capture';

export function AddDocumentButton() {
  const { t } = useLocale();
  const { openCapture } = useCapture();
  return <IconButton icon={Plus} variant="primary" label={t('library.addDocument')} onPress={openCapture} />;
}
