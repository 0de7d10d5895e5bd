export interface SharedFile {
  name: string;
  type: string;
  bytes: ArrayBuffer;
}
