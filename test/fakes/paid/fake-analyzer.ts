import type { Analyzer, AnalyzerAvailability } from '../../../src/services/paid/analyzer';

interface FakeAnalyzer extends Analyzer {
  availability: AnalyzerAvailability;
  responseJson: string;
  receivedTexts: string[];
}

export function createFakeAnalyzer(): FakeAnalyzer {
  const analyzer: FakeAnalyzer = {
    availability: 'available',
    responseJson: JSON.stringify({
      category: 'other',
      summary: 'A household document.',
      dates: [],
      actions: [],
    }),
    receivedTexts: [],
    getAvailability: async () => analyzer.availability,
    async analyzeText(text) {
      analyzer.receivedTexts.push(text);
      return analyzer.responseJson;
    },
  };
  return analyzer;
}
