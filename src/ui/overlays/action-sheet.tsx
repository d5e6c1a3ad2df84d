import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { IconTile } from '../icon-tile';
import { ListCard } from '../layout/card';
import { ListRow } from '../layout/list-row';
import type { Tone } from '../theme/tokens';
import { Sheet } from './sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  tone?: Tone;
  trailing?: ReactNode;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  message?: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu. Choosing an action closes the sheet. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {actions.map(({ label, description, icon, tone = 'accent', trailing = null, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={tone === 'danger' ? 'danger' : 'text'}
            subtitle={description}
            leading={<IconTile icon={icon} tone={tone} />}
            trailing={trailing}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
