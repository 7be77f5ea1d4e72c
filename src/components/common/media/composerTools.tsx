/** Buttons for the `tools` of a Composer. They add to `useDraftAttachments(threadId)`. */
import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Plus from 'lucide-react-native/icons/plus';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { showMenu } from '@/components/ui/dialogs';
import { showToast } from '@/components/ui/toasts';
import { useServices } from '@/services/context';

import { requestAudioFocus } from './audioFocus';
import { AudioRecorderSheet } from './AudioRecorderSheet';
import { requestCaptureAccess } from './requestCaptureAccess';
import {
  MAX_VIDEO_DURATION_MS,
  TOO_MANY_ATTACHMENTS_MESSAGE,
  useAddAttachments,
} from './useDraftAttachments';

export function AttachButton({ threadId }: { threadId: string }) {
  const { capturePermissions, mediaPicker } = useServices();
  const { remainingCount, addFiles } = useAddAttachments(threadId);

  async function recordVideo() {
    const canRecord =
      requestAudioFocus() &&
      (await requestCaptureAccess(capturePermissions, 'camera')) &&
      (await requestCaptureAccess(capturePermissions, 'microphone'));
    if (canRecord) addFiles('video', await mediaPicker.recordVideo(MAX_VIDEO_DURATION_MS));
  }

  function openMenu() {
    if (remainingCount <= 0) return showToast(TOO_MANY_ATTACHMENTS_MESSAGE, 'error');
    showMenu('Attach', [
      {
        label: 'Photos',
        icon: ImageIcon,
        onPress: async () => addFiles('image', await mediaPicker.pickPhotos(remainingCount)),
      },
      {
        label: 'File',
        icon: Paperclip,
        description: 'Up to 25 MB',
        onPress: async () => addFiles('file', await mediaPicker.pickDocuments()),
      },
      { label: 'Record video', icon: Video, description: 'Up to 2 minutes', onPress: recordVideo },
    ]).catch(() => showToast('Couldn’t attach that. Try again.', 'error'));
  }

  return <IconButton icon={Plus} label="Attach" color="textSecondary" onPress={openMenu} />;
}

export function RecordAudioButton({ threadId }: { threadId: string }) {
  const { capturePermissions } = useServices();
  const { remainingCount, addFiles } = useAddAttachments(threadId);
  const [isRecording, setIsRecording] = useState(false);

  async function startRecording() {
    if (remainingCount <= 0) return showToast(TOO_MANY_ATTACHMENTS_MESSAGE, 'error');
    Keyboard.dismiss();
    setIsRecording(
      requestAudioFocus() && (await requestCaptureAccess(capturePermissions, 'microphone')),
    );
  }

  return (
    <>
      <IconButton icon={Mic} label="Record audio" color="textSecondary" onPress={startRecording} />
      {isRecording && (
        <AudioRecorderSheet
          onRecorded={(file) => addFiles('audio', [file])}
          onHidden={() => setIsRecording(false)}
        />
      )}
    </>
  );
}
