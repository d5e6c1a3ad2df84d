import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';

import { useLocale } from '../../ui/locale-scope';
import { ConfirmationSheet } from '../../ui/overlays/confirmation-sheet';

interface DiscardSheetProps {
  /** Replaces the default wording. */
  text?: { title: string; message: string; confirmLabel: string; cancelLabel: string };
  onConfirm: () => void;
  onCancel: () => void;
}

interface DiscardPromptOptions extends Pick<DiscardSheetProps, 'text'> {
  onDiscard?: () => void;
}

interface DiscardPrompt {
  /** Render it anywhere in the form. */
  prompt: ReactNode;
  /** Disables the prompt and then calls `navigate`. For leaving after a save or a deletion. */
  leaveWithoutPrompt: (navigate: () => void) => void;
}

/**
 * While `isDirty`, asks before any navigation that removes the screen: the back gesture, the Android back
 * button, and `goBack` called by a Cancel button.
 */
export function useDiscardPrompt(
  isDirty: boolean,
  { text, onDiscard }: DiscardPromptOptions = {},
): DiscardPrompt {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(isDirty && !exit, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  const prompt = blockedAction && !exit && (
    <DiscardSheet
      text={text}
      onConfirm={() => {
        onDiscard?.();
        setExit({ navigate: () => navigation.dispatch(blockedAction) });
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { prompt, leaveWithoutPrompt: (navigate) => setExit({ navigate }) };
}

export function DiscardSheet({ text, onConfirm, onCancel }: DiscardSheetProps) {
  const { t } = useLocale();
  return (
    <ConfirmationSheet
      title={t('common.discardEdits.title')}
      message={t('common.discardEdits.message')}
      confirmLabel={t('common.discardEdits.confirm')}
      cancelLabel={t('common.discardEdits.cancel')}
      {...text}
      isDestructive
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
