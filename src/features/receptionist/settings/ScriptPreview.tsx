import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { ReceptionistPreviewResponse } from '@/api/generated';
import { formatPlaybackTime } from '@/components/common/media/format';
import { useAudioPlayback } from '@/components/common/media/useAudioPlayback';
import { StatusLabel } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

export function ScriptPreview({ preview }: { preview: ReceptionistPreviewResponse }) {
  const { lines, audioUrl, durationMs } = preview;
  return (
    <>
      {audioUrl && <ListenButton audioUrl={audioUrl} durationMs={durationMs} />}
      <Card>
        {lines.map((line, index) => (
          <Column key={index} gap="xs">
            <StatusLabel
              icon={Sparkles}
              color="accentAi"
              label={index < lines.length - 1 ? 'Says, then listens' : 'Says, then hangs up'}
            />
            <Text variant="secondary">{line}</Text>
          </Column>
        ))}
      </Card>
    </>
  );
}

function ListenButton({ audioUrl, durationMs }: { audioUrl: string; durationMs: number }) {
  const { isPlaying, play, pause } = useAudioPlayback(async () => audioUrl);
  return (
    <Button
      icon={isPlaying ? Pause : Play}
      label={isPlaying ? 'Pause' : `Listen (${formatPlaybackTime(durationMs)})`}
      onPress={isPlaying ? pause : play}
    />
  );
}
