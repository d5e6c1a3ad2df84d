import type { TextSharing } from '../../../src/services/paid/text-sharing';

export function createFakeTextSharing(): TextSharing & { copiedTexts: string[]; sharedTexts: string[] } {
  const copiedTexts: string[] = [];
  const sharedTexts: string[] = [];
  return {
    copiedTexts,
    sharedTexts,
    async copyText(text) {
      copiedTexts.push(text);
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
}
