import { confirmAction } from '@/components/ui/dialogs';
import type { CaptureDevice, CapturePermissions } from '@/services/capturePermissions';

const DENIED_EXPLANATIONS = {
  microphone: {
    title: 'Microphone access is off',
    message:
      'Allow Ledgerline to use the microphone in Settings to take calls and to record audio and video.',
  },
  camera: {
    title: 'Camera access is off',
    message:
      'Allow Ledgerline to use the camera in Settings to record video. You can still send audio, photos and files.',
  },
};

/** Resolves to whether `device` may be used. If not, it explains why and offers Settings. */
export async function requestCaptureAccess(
  permissions: CapturePermissions,
  device: CaptureDevice,
): Promise<boolean> {
  if (await permissions.request(device)) return true;
  const shouldOpenSettings = await confirmAction({
    ...DENIED_EXPLANATIONS[device],
    confirmLabel: 'Open settings',
    cancelLabel: 'Not now',
  });
  if (shouldOpenSettings) await permissions.openSettings();
  return false;
}
