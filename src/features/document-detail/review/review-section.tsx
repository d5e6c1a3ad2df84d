import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { DocumentOverview } from '../../../database/queries/document-overview';
import type { ExtractedField } from '../../../domain/extracted-field';
import { findKeyDateField } from '../../../domain/key-date';
import { Touchable } from '../../../ui/controls/touchable';
import { Icon } from '../../../ui/icon';
import { useLocale } from '../../../ui/locale-scope';
import { Text } from '../../../ui/text';
import { MIN_TARGET_SIZE, SPACING } from '../../../ui/theme/tokens';
import { confirmDocument } from '../../../use-cases/documents/confirm-document';
import { confirmField } from '../../../use-cases/documents/confirm-field';
import { useServices } from '../../shared/services-context';
import { useAction } from '../../shared/use-action';
import { PageCrop } from '../pages/page-crop';
import type { Reveal } from '../use-reveal';
import { DocumentReviewCard } from './document-review-card';
import { FieldReviewCard } from './field-review-card';

/** The next value appears under the finger, so the second tap of a double tap would confirm it unseen. */
const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns the flagged rows, starting with the key date. */
function listFlaggedFields({ document, fields }: DocumentOverview): ExtractedField[] {
  const keyDateField = findKeyDateField(document.category, fields);
  return fields
    .filter((field) => field.reviewReasons.length > 0)
    .sort((left, right) => Number(right === keyDateField) - Number(left === keyDateField));
}

/** Shows the flagged values one at a time, and the document's own review reasons. */
export function ReviewSection({ overview, reveal }: { overview: DocumentOverview; reveal: Reveal }) {
  const services = useServices();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const confirmedAtRef = useRef(0);
  const confirm = useAction((writeConfirmation: () => void) => {
    const { timestamp } = services.clock.getNow();
    if (Math.abs(timestamp - confirmedAtRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    writeConfirmation();
    confirmedAtRef.current = timestamp;
    services.device.playHaptic('success');
  });

  const { document, pages } = overview;
  const flaggedFields = listFlaggedFields(overview);
  const index = selectedIndex < flaggedFields.length ? selectedIndex : 0;
  const field = flaggedFields[index];

  return (
    <>
      {field && (
        <FieldReviewCard
          key={field.id}
          field={field}
          crop={<PageCrop field={field} pages={pages} reveal={reveal} />}
          pager={
            flaggedFields.length > 1 && (
              <ReviewPager
                index={index}
                count={flaggedFields.length}
                onNext={() => setSelectedIndex(index + 1)}
              />
            )
          }
          onConfirm={(reading) => confirm.run(() => confirmField(services, field.id, reading))}
        />
      )}
      {document.reviewReasons.length > 0 && (
        <DocumentReviewCard
          document={document}
          onConfirm={() => confirm.run(() => confirmDocument(services, document.id))}
        />
      )}
    </>
  );
}

function ReviewPager({ index, count, onNext }: { index: number; count: number; onNext: () => void }) {
  const { t } = useLocale();
  return (
    <Touchable accessibilityHint={t('document.review.next')} onPress={onNext} style={styles.pager}>
      <Text variant="label" color="warning">
        {t('document.review.position', { number: index + 1, total: count })}
      </Text>
      <Icon icon={ChevronRight} size={18} color="warning" isDirectional />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -SPACING.sm,
  },
});
