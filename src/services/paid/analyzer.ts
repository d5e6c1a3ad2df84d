/** `disabled`: the system's AI setting is off. `downloading`: it is on, and the model is not ready. */
export type AnalyzerAvailability = 'available' | 'disabled' | 'downloading' | 'unsupported';

/** The system's on-device language model. */
export interface Analyzer {
  getAvailability(): Promise<AnalyzerAvailability>;
  /**
   * Returns the unvalidated JSON `{category, summary, dates, actions}` for the English `text`, which must fit the
   * model's context. Rejects when the model refuses or fails.
   */
  analyzeText(text: string): Promise<string>;
}

/** The analyzer of a system that has no language model. */
export const UNSUPPORTED_ANALYZER: Analyzer = {
  getAvailability: () => Promise.resolve('unsupported'),
  analyzeText: () =>
    Promise.reject(new Error('analyzeText requires availability to be available, got unsupported')),
};
