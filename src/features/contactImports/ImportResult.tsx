import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ContactImportResponse } from '@/api/generated';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { formatCount } from '@/lib/text';

import { ImportRows } from './ImportRows';

export function ImportResult({ contactImport }: { contactImport: ContactImportResponse }) {
  const counts = contactImport.outcomeCounts;
  return (
    <ImportRows
      contactImport={contactImport}
      action={<Button label="Done" onPress={() => router.dismissTo('/contacts')} />}
    >
      <Banner
        icon={CircleCheck}
        color="accentSuccess"
        title={`${formatCount(counts.new, 'contact')} added`}
        description={counts.update ? `${formatCount(counts.update, 'contact')} updated` : undefined}
      />
      {counts.rejected > 0 && (
        <Banner
          icon={TriangleAlert}
          color="accentWarning"
          title={`${formatCount(counts.rejected, 'row')} not imported`}
          description="Fix the file and import it again. No one is added twice."
        />
      )}
    </ImportRows>
  );
}
