import Cloud from 'lucide-react-native/icons/cloud';

import { hasNeverSignedIn } from '../../domain/sync-state';
import { Note } from '../../ui/feedback/note';
import { useLocale } from '../../ui/locale-scope';
import { useIsSyncOn, useSyncState } from './use-sync-state';

/** Tells the user, before the first scan, that documents will be uploaded. */
export function SyncNotice() {
  const { t } = useLocale();
  const isSyncOn = useIsSyncOn();
  const state = useSyncState();
  if (!isSyncOn || hasNeverSignedIn(state)) return null;
  return <Note icon={Cloud} message={t('sync.notice')} centered />;
}
