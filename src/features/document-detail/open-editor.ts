import { router } from 'expo-router';

import type { Language } from '../../domain/language';

/** Opens Edit in `reading`, with the keyboard on the row `fieldId`. */
export function openEditor(documentId: string, options: { reading?: Language; fieldId?: string } = {}): void {
  router.navigate({ pathname: '/document/[id]/edit', params: { id: documentId, ...options } });
}
