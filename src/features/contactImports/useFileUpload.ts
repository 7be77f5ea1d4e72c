import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { DeviceError } from '@/api/errors';
import { useCurrentUserId } from '@/features/account/queries';
import { useServices } from '@/services/context';
import { deleteAttachmentFiles, saveAttachmentFile } from '@/sync/attachments';
import { uploadFile } from '@/sync/uploadFile';

const MAX_FILE_BYTES = 10_000_000;

/** Picks a file and uploads it. The mutation's result is the import's id, or null if canceled. */
export function useFileUpload() {
  const services = useServices();
  const userId = useCurrentUserId() ?? '';
  const [progress, setProgress] = useState<{ fileName: string; fraction: number } | null>(null);
  const upload = useMutation({
    async mutationFn() {
      const [pickedFile, ...otherFiles] = await services.mediaPicker.pickDocuments();
      if (!pickedFile) return null;
      if (otherFiles.length > 0) throw new DeviceError('Choose one file at a time.');
      const owner = { userId, threadId: 'contact-import', kind: 'file' } as const;
      const file = await saveAttachmentFile(services.fileStorage, owner, pickedFile);
      const deleteCopy = () => deleteAttachmentFiles(services.fileStorage, [file]);
      if (file.sizeBytes > MAX_FILE_BYTES) {
        await deleteCopy();
        throw new DeviceError(`This file is over ${MAX_FILE_BYTES / 1e6} MB. Split it into parts.`);
      }
      const onProgress = (sentBytes: number) =>
        setProgress({ fileName: file.fileName, fraction: sentBytes / (file.sizeBytes || 1) });
      await uploadFile(services, file, { path: '/contact-imports', onProgress }).finally(
        deleteCopy,
      );
      return file.id;
    },
    // The screen shows the error until the next attempt.
    onError: () => setProgress(null),
  });
  return { upload, progress };
}
