/** A photo or a PDF that the member chose. Its address works only for a while. */
export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  /** Missing for a shrunk photo, which is always small enough. */
  sizeBytes?: number;
}

export interface Media {
  /** Whether the app may use the camera. Asks, if the system still lets it. */
  askForCamera(): Promise<boolean>;
  /** Missing in a browser, where a page can't open them. */
  openSettings?: () => Promise<void>;
  /** The pickers give undefined when they are dismissed. */
  choosePhoto(): Promise<PickedFile | undefined>;
  choosePdf(): Promise<PickedFile | undefined>;
  /** Brings a photo within the size limit, as a JPEG unless it is a PNG. */
  shrink(photo: PickedFile): Promise<PickedFile>;

  /** Keeps a copy that outlasts the cache and a restart, until it is discarded. */
  keepCopy(id: string, file: PickedFile): Promise<void>;
  /** A kept copy in the shape that FormData takes here, or undefined when it is gone. */
  copyAsFormPart(id: string, mime: string): Promise<Blob | undefined>;
  discardCopy(id: string): Promise<void>;

  viewPdf(content: Uint8Array<ArrayBuffer>): Promise<void>;
}
