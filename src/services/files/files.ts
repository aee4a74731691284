export type PickedFile = {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the picker's temporary copy. */
  dispose(): void;
};

export type Files = {
  /** Opens the share sheet. It resolves the same way whether the user shares or cancels. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** Deletes the app's own copy of the last shared file. */
  deleteSharedFile(): void;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
};
