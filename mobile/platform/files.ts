export interface PickedFile {
  name: string;
  sizeBytes: number;
  content: Blob;
}

export interface FilePicker {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the phone's copy of the last shared file. */
  deleteSharedFiles(): Promise<void>;
}
