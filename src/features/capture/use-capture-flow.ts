import { useState, useSyncExternalStore } from 'react';

import { CaptureError } from '../../domain/capture/capture-problem';
import type { Corners } from '../../domain/capture/corners';
import type { ViewfinderHandle } from '../../services/capture/camera';
import { PDF_MIME_TYPE } from '../../services/capture/pdf-renderer';
import type { IncomingFile } from '../../services/capture/shared-files';
import { useLocale } from '../../ui/locale-scope';
import type { CaptureSession } from '../../use-cases/capture/capture-session';
import type { CapturedPage } from '../../use-cases/capture/captured-page';
import { cropPage } from '../../use-cases/capture/crop-page';
import { editPage } from '../../use-cases/capture/edit-page';
import { openCornerEditor } from '../../use-cases/capture/open-corner-editor';
import { receiveCameraPhoto } from '../../use-cases/capture/receive-camera-photo';
import { receiveFiles } from '../../use-cases/capture/receive-files';
import { goBack } from '../shared/go-back';
import { useServices } from '../shared/services-context';
import { useCaptureOperations } from './use-capture-operations';

interface CaptureFlowOptions {
  session: CaptureSession;
  startsInCamera: boolean;
  /** Called when the pages of `session` are complete. */
  onFinish: () => Promise<void>;
}

export type CaptureFlow = ReturnType<typeof useCaptureFlow>;

/** The state of Capture, and the actions that its steps offer. */
export function useCaptureFlow({ session, startsInCamera, onFinish }: CaptureFlowOptions) {
  const services = useServices();
  const { t } = useLocale();
  const { runOperation, finish, isFinishing, ...operationState } = useCaptureOperations(onFinish);
  const { pages, editedPage } = useSyncExternalStore(session.subscribe, session.getState);
  const [step, setStep] = useState<'overview' | 'camera' | 'preparing'>(
    startsInCamera ? 'camera' : 'overview',
  );
  const [retakenPage, setRetakenPage] = useState<CapturedPage | null>(null);
  /** The only imported photo, while its detected corners await confirmation. Confirming them finishes Capture. */
  const [soleImport, setSoleImport] = useState<CapturedPage | null>(null);

  function showOverview(): void {
    setRetakenPage(null);
    setStep('overview');
  }

  function assertCapacity(): void {
    if (session.getRemainingCapacity() === 0) throw new CaptureError('page_limit');
  }

  async function importChosenFiles(chooseFiles: () => Promise<IncomingFile[]>): Promise<void> {
    const files = await chooseFiles();
    if (files.length === 0) return;
    setStep('preparing');
    try {
      const { problems, isReadyToProcess } = await receiveFiles(services, session, files);
      operationState.reportProblems(problems);
      setSoleImport(session.getState().editedPage);
      if (isReadyToProcess) finish();
    } finally {
      showOverview();
    }
  }

  function choosePhotos(): Promise<IncomingFile[]> {
    assertCapacity();
    return services.photoPicker.pickPhotos(session.getRemainingCapacity());
  }

  async function choosePdf(): Promise<IncomingFile[]> {
    assertCapacity();
    const uri = await services.fileDialogs.pickFile(PDF_MIME_TYPE);
    return uri === null ? [] : [{ uri, mimeType: PDF_MIME_TYPE }];
  }

  async function takePhoto(viewfinder: ViewfinderHandle): Promise<void> {
    if (!retakenPage) assertCapacity();
    services.device.playHaptic('impact');
    await receiveCameraPhoto(services, session, await viewfinder.takePhoto(), retakenPage?.id);
  }

  async function confirmCorners(page: CapturedPage, corners: Corners): Promise<void> {
    await editPage(services, session, page, { corners });
    if (retakenPage) showOverview();
    if (page === soleImport) finish();
  }

  const cropperLabels = {
    title: t('capture.pages.crop'),
    confirm: t('common.actions.done'),
    cancel: t('common.actions.cancel'),
  };

  return {
    ...operationState,
    step: isFinishing ? 'preparing' : step,
    pages,
    editedPage,
    retakenPage,
    isFull: session.getRemainingCapacity() === 0,

    importPhotos: () => runOperation(() => importChosenFiles(choosePhotos)),
    importPdf: () => runOperation(() => importChosenFiles(choosePdf)),
    importSharedFiles: () => runOperation(() => importChosenFiles(services.sharedFiles.takeFiles)),

    openCamera: () => setStep('camera'),
    closeCamera: startsInCamera && pages.length === 0 ? goBack : showOverview,
    takePhoto: (viewfinder: ViewfinderHandle) => runOperation(() => takePhoto(viewfinder)),
    retakePage(page: CapturedPage) {
      setRetakenPage(page);
      setStep('camera');
    },

    editCorners: (page: CapturedPage) => runOperation(() => openCornerEditor(services, session, page)),
    confirmCorners: (page: CapturedPage, corners: Corners) =>
      runOperation(() => confirmCorners(page, corners)),
    cancelCorners: () => runOperation(() => session.setEditedPage(null)),

    cropPage: (page: CapturedPage) => runOperation(() => cropPage(services, session, page, cropperLabels)),
    rotatePage: (page: CapturedPage) =>
      runOperation(() =>
        editPage(services, session, page, { rotationDegrees: (page.rotationDegrees + 90) % 360 }),
      ),
    movePage: (page: CapturedPage, targetIndex: number) =>
      runOperation(() => session.movePage(page, targetIndex)),
    removePage: (page: CapturedPage) => runOperation(() => session.removePage(page.id)),
    finish: () => runOperation(finish),
  };
}
