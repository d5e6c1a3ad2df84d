/** The result of one case or vector. */
export interface Score {
  /** Each metric is the share of its observations that are true. */
  observations: [metric: string, isCounted: boolean][];
  misses: string[];
}

/** These lead the report; one metric for each field key follows. */
const SUMMARY_METRICS = [
  'fieldAccuracy',
  'numericAccuracy',
  'categoryAccuracy',
  'undetectedErrorRate',
  'falsePositiveRate',
  'casePassRate',
];

/** Returns the metrics and the misses of the file `filePath` as text. */
export function formatReport(filePath: string, scores: readonly Score[]): string {
  const observations = scores.flatMap((score) => score.observations);
  const metrics = new Set([...SUMMARY_METRICS, ...observations.map(([metric]) => metric).sort()]);
  const metricLines = [...metrics].flatMap((metric) => {
    const results = observations.filter(([name]) => name === metric).map(([, isCounted]) => isCounted);
    if (results.length === 0) return [];
    const count = results.filter(Boolean).length;
    const percentage = ((100 * count) / results.length).toFixed(1);
    return `  ${metric.padEnd(22)}${percentage.padStart(6)}%  ${count}/${results.length}`;
  });
  const missLines = scores.flatMap((score) => score.misses).map((miss) => `  miss ${miss}`);
  return [`${filePath}: ${scores.length} cases`, ...metricLines, ...missLines].join('\n');
}
