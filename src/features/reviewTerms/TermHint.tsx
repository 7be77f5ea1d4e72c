import { useQuery } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';

import { StatusLabel } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';

import { termListQuery } from './queries';
import { findTerms, formatTerms } from './terms';

/** Points out the firm's listed terms in a text for a client. It never blocks sending. */
export function TermHint({ text }: { text: string }) {
  const terms = findTerms(text, useQuery(termListQuery).data?.terms ?? []);
  if (terms.length === 0) return null;
  return (
    <Row role="alert">
      <StatusLabel
        icon={Flag}
        color="accentWarning"
        label={`Texts with ${formatTerms(terms)} go to compliance review.`}
      />
    </Row>
  );
}
