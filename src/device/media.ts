export interface Media {
  discardCopy(id: string): Promise<void>;
}
