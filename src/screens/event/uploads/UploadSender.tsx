export function UploadSender(): null {
  return null;
}
