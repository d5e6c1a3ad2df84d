import type { FieldError } from 'react-hook-form';

import { MAX_TITLE_LENGTH } from '../../../domain/document';
import type { Translate } from '../../../i18n/translator';
import {
  DOCUMENT_FORM_ERRORS,
  MAX_TEXT_LENGTH,
} from '../../../use-cases/documents/form/document-form-schema';

export function translateError(error: FieldError | undefined, t: Translate): string | undefined {
  const errorCode = DOCUMENT_FORM_ERRORS.find((code) => code === error?.message);
  const limits = { maxLineLength: MAX_TITLE_LENGTH, maxTextLength: MAX_TEXT_LENGTH };
  return errorCode && t(`document.errors.${errorCode}`, limits);
}
