import { Button } from '../controls/button';
import { useLocale } from '../locale-scope';
import { Sheet } from './sheet';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps) {
  const { t } = useLocale();
  return (
    <Sheet title={title} message={message} onClose={onCancel} hidesCloseButton>
      <Button label={confirmLabel} variant={isDestructive ? 'destructive' : 'primary'} onPress={onConfirm} />
      <Button label={cancelLabel ?? t('common.actions.cancel')} variant="neutral" onPress={onCancel} />
    </Sheet>
  );
}
