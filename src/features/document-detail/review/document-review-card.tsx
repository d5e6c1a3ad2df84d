import type { Document } from '../../../domain/document';
import { Button } from '../../../ui/controls/button';
import { useLocale } from '../../../ui/locale-scope';
import { useCapture } from '../../capture/use-capture';
import { openEditor } from '../open-editor';
import { ReviewButtons, ReviewCard } from './review-card';

/** States the review reasons that concern no single row, with one confirmation for all of them. */
export function DocumentReviewCard({ document, onConfirm }: { document: Document; onConfirm: () => void }) {
  const { t } = useLocale();
  const { analyzeAgain } = useCapture();
  const reasons = document.reviewReasons.map((reason) => t(`document.review.documentReasons.${reason}`));
  return (
    <ReviewCard title={t('document.review.documentTitle')} reasons={reasons}>
      <ReviewButtons>
        {document.reviewReasons.includes('processing_interrupted') ? (
          <Button label={t('document.menu.analyzeAgain')} onPress={() => analyzeAgain(document.id)} />
        ) : (
          <Button label={t('document.review.editDocument')} onPress={() => openEditor(document.id)} />
        )}
        <Button label={t('document.review.confirmDocument')} variant="surface" onPress={onConfirm} />
      </ReviewButtons>
    </ReviewCard>
  );
}
