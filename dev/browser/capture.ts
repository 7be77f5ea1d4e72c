import type { CapturePermissions } from '@/services/capturePermissions';
import type { PickedFile } from '@/services/mediaPicker';

const VIDEO_BIT_RATE = 1_200_000;
const CAMERA_STYLE =
  'inset: 0; width: 100%; height: 100%; max-width: none; max-height: none; margin: 0; border: 0;' +
  'padding: 0; background: black; display: grid; place-content: center; gap: 24px';
const BUTTON_STYLE = 'margin: auto; padding: 14px 24px; border: 0; border-radius: 24px';

export const capturePermissions: CapturePermissions = {
  request: (device) =>
    navigator.mediaDevices.getUserMedia({ [device === 'camera' ? 'video' : 'audio']: true }).then(
      (stream) => {
        stopStream(stream);
        return true;
      },
      // Only a refusal counts, so that simulated calls work on a computer without a microphone.
      (error: DOMException) => device === 'microphone' && error.name === 'NotFoundError',
    ),
  openSettings: async () => alert('Allow access in the site settings, left of the address bar.'),
};

/** Stands in for the system camera. It records at once, and Escape cancels. */
export async function recordVideo(maxDurationMs: number): Promise<PickedFile[]> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true, video: true });
  const { width, height } = stream.getVideoTracks()[0]?.getSettings() ?? {};
  const recorder = new MediaRecorder(stream, {
    mimeType: 'video/mp4',
    videoBitsPerSecond: VIDEO_BIT_RATE,
  });
  const recording = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.start();
  const startTime = performance.now();
  const isAccepted = await showCamera(stream, maxDurationMs);
  const durationMs = performance.now() - startTime;
  recorder.stop();
  const uri = URL.createObjectURL(await recording);
  stopStream(stream);
  return isAccepted ? [{ uri, fileName: 'Video message.mp4', width, height, durationMs }] : [];
}

function showCamera(stream: MediaStream, maxDurationMs: number): Promise<boolean> {
  const dialog = Object.assign(document.createElement('dialog'), { style: CAMERA_STYLE });
  const acceptRecording = () => dialog.close('accepted');
  const timer = setTimeout(acceptRecording, maxDurationMs);
  dialog.append(
    Object.assign(document.createElement('video'), {
      srcObject: stream,
      autoplay: true,
      muted: true,
      style: 'width: 100vw',
    }),
    Object.assign(document.createElement('button'), {
      textContent: 'Use video',
      onclick: acceptRecording,
      style: BUTTON_STYLE,
    }),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      clearTimeout(timer);
      dialog.remove();
      resolve(dialog.returnValue === 'accepted');
    };
  });
}

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}
