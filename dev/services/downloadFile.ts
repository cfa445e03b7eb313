import type { FileSystemService, OutgoingFile, TransferStatus } from '../../src/api/fileSystem';

/** Stands in for both the share sheet and the system's save dialog. */
export async function downloadFile(
  fileSystem: FileSystemService,
  file: OutgoingFile,
): Promise<TransferStatus> {
  const text = await fileSystem.readText(file.location);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: file.mimeType }));
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
  return 'completed';
}
