import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useBackButton } from '../../../ui/use-back-button';
import { assertPaidPlan } from '../../../use-cases/plan/plan-limits';
import { useServices } from '../../shared/services-context';
import { useAction } from '../../shared/use-action';

export interface Selection {
  isActive: boolean;
  /** Only documents that the list shows, so that a bulk action never reaches one that a filter hides. */
  selectedIds: ReadonlySet<string>;
  isAllSelected: boolean;
  /** Enters multi-select and adds `documentIds` to it. Opens Upgrade on the free plan. */
  startSelection: (documentIds: string[]) => void;
  endSelection: () => void;
  toggleDocument: (documentId: string) => void;
  toggleAll: () => void;
}

export function useSelection(listedIds: readonly string[]): Selection {
  const { database, device } = useServices();
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = checkedIds !== null;
  const selectedIds = new Set(checkedIds && listedIds.filter((id) => checkedIds.has(id)));
  const isAllSelected = selectedIds.size > 0 && selectedIds.size === listedIds.length;

  const start = useAction((documentIds: string[]) => {
    assertPaidPlan(database, 'selection');
    device.playHaptic('selection');
    Keyboard.dismiss();
    setCheckedIds(new Set([...(checkedIds ?? []), ...documentIds]));
  });

  const isFocused = useIsFocused();
  useBackButton(() => setCheckedIds(null), isActive && isFocused);

  function toggleDocument(documentId: string): void {
    const nextIds = new Set(checkedIds);
    if (!nextIds.delete(documentId)) nextIds.add(documentId);
    setCheckedIds(nextIds);
  }

  return {
    isActive,
    selectedIds,
    isAllSelected,
    startSelection: start.run,
    endSelection: () => setCheckedIds(null),
    toggleDocument,
    toggleAll: () => setCheckedIds(new Set(isAllSelected ? [] : listedIds)),
  };
}
