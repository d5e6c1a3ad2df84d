import type { ReactNode } from 'react';

export interface RowInputProps {
  /** The index of the row in the form. */
  index: number;
  label: string;
  autoFocus: boolean;
  /** True for a new row, and for a stored row that differs from its initial value. */
  isChanged: boolean;
  removeButton: ReactNode;
}
