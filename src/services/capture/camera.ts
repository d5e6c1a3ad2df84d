import type { ComponentType, Ref } from 'react';

export interface ViewfinderHandle {
  /** Returns the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  /** Called once a photo can be taken. */
  onReady: () => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface Camera {
  /** Shows the system's prompt where the system still allows one. Returns whether access is granted. */
  requestAccess(): Promise<boolean>;
  hasAccess(): Promise<boolean>;
  /** The back camera's live preview. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
