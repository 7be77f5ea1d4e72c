import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';

import { getErrorMessage } from '@/api/errors';
import { ScrollScreen } from '@/components/common/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/headers';
import { Card, Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section, SectionRow } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

import { useFileUpload } from './useFileUpload';

function openImport(importId: string | null) {
  if (importId) router.replace({ pathname: '/contacts/imports/[importId]', params: { importId } });
}

export function ChooseFileScreen() {
  const { upload, progress } = useFileUpload();
  return (
    <ScrollScreen header={<StackHeader title="Import contacts" />}>
      <Card>
        <Column gap="xs">
          <Text variant="title">Bring in your client list</Text>
          <Text variant="secondary" color="textSecondary">
            Export a CSV file from your CRM or spreadsheet, with up to 20,000 rows. You review it
            before anything is added.
          </Text>
        </Column>
        {progress && (
          <Column gap="sm">
            <ProgressBar label="Upload" fraction={progress.fraction} />
            <Text variant="secondary" color="textSecondary">
              {progress.fraction < 1 ? 'Uploading' : 'Reading'} {progress.fileName}
            </Text>
          </Column>
        )}
        {upload.error && (
          <Banner icon={TriangleAlert} color="accentDanger" title={getErrorMessage(upload.error)} />
        )}
        <Button
          icon={FileUp}
          label="Choose a file"
          isBusy={upload.isPending}
          onPress={() => upload.mutate(undefined, { onSuccess: openImport })}
        />
      </Card>
      <Section title="How it works">
        <SectionRow
          icon={Columns3}
          label="Columns are matched for you"
          description="Name, mobile number, birthday and anniversary. Only the number is required."
        />
        <SectionRow
          icon={Users}
          label="No duplicates"
          description="A number you already have only fills in what that contact is missing."
        />
        <SectionRow
          icon={Ban}
          label="Opt-outs stay"
          description="An import never opts anyone back in. A “Do not text” column opts them out."
        />
      </Section>
    </ScrollScreen>
  );
}
