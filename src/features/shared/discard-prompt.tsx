import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';

import { useLocale } from '../../ui/locale-scope';
import { ConfirmationSheet } from '../../ui/overlays/confirmation-sheet';

interface DiscardPrompt {
  /** Render it anywhere in the form. */
  prompt: ReactNode;
  /** Turns the prompt off for good and then calls `navigate`. For leaving after a save or a deletion. */
  leaveWithoutPrompt: (navigate: () => void) => void;
}

/**
 * While `isDirty`, asks before any navigation that removes the screen: the back gesture, the Android back
 * button, and `goBack` called by a Cancel button.
 */
export function useDiscardPrompt(isDirty: boolean): DiscardPrompt {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(isDirty && !exit, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  const prompt = blockedAction && (
    <ConfirmationSheet
      title={t('common.discardEdits.title')}
      message={t('common.discardEdits.message')}
      confirmLabel={t('common.discardEdits.confirm')}
      cancelLabel={t('common.discardEdits.cancel')}
      isDestructive
      onConfirm={() => setExit({ navigate: () => navigation.dispatch(blockedAction) })}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { prompt, leaveWithoutPrompt: (navigate) => setExit({ navigate }) };
}
