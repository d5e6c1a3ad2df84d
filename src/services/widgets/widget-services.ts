export interface WidgetStore {
  /** Stores `json` where the home screen widgets read it, and redraws them. */
  writeSnapshot(json: string): Promise<void>;
}

export interface WidgetServices {
  widgetStore: WidgetStore;
}
