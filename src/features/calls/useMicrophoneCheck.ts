import { requestCaptureAccess } from '@/components/common/media/requestCaptureAccess';
import { useServices } from '@/services/context';

/** The returned function resolves to whether a call may start. If not, it has offered Settings. */
export function useMicrophoneCheck(): () => Promise<boolean> {
  const { capturePermissions } = useServices();
  return () => requestCaptureAccess(capturePermissions, 'microphone');
}
