import { z } from 'zod';

import { DEFAULT_SELECTION, type WidgetSelection } from '../widget-page';
import { WIDGET_FILTERS } from '../widget-snapshot';

/** Its data is the selection to show next. */
export const SELECT_ACTION = 'SELECT';

const selectionSchema = z
  .object({ filter: z.enum(WIDGET_FILTERS), pageIndex: z.int() })
  .catch(DEFAULT_SELECTION);

/** Returns the default selection for an invalid `value`. */
export function parseSelection(value: unknown): WidgetSelection {
  return selectionSchema.parse(value);
}

export function createSelectAction({ filter, pageIndex }: WidgetSelection) {
  return { clickAction: SELECT_ACTION, clickActionData: { filter, pageIndex } };
}

/** The library handles this action natively. */
export function createOpenUrlAction(url: string) {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: url } };
}
