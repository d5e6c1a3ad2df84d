export interface TextSharing {
  copyText(text: string): Promise<void>;
  /** Opens the share sheet. The system does not report whether the user shared. */
  shareText(text: string): Promise<void>;
}
