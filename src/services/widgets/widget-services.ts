export interface WidgetServices {}
