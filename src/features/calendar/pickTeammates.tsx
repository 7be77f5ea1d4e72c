import { useState } from 'react';

import type { TeammateResponse } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { showDialog } from '@/components/ui/dialogs';
import { ChoiceRow, Section } from '@/components/ui/Section';
import { toggleSelection } from '@/lib/selection';

/** More columns than this leave no room for their labels on a phone. */
const MAX_TEAMMATE_COUNT = 4;

interface TeammateChoices {
  teammates: readonly TeammateResponse[];
  initialIds: string[];
  /** Called at each change, so that the calendar behind the sheet follows. */
  onChange(ids: string[]): void;
}

export function pickTeammates(choices: TeammateChoices): void {
  void showDialog('Compare with', (close) => (
    <>
      <TeammateChecklist {...choices} />
      <Button label="Done" onPress={() => close()} />
    </>
  ));
}

function TeammateChecklist({ teammates, initialIds, onChange }: TeammateChoices) {
  const [selectedIds, setSelectedIds] = useState(initialIds);

  function toggleTeammate(id: string) {
    const nextIds = toggleSelection(selectedIds, id);
    setSelectedIds(nextIds);
    onChange(nextIds);
  }

  return (
    <Section footer={`Choose up to ${MAX_TEAMMATE_COUNT}. You see when they’re busy, never why.`}>
      {teammates.map(({ id, name }) => (
        <ChoiceRow
          key={id}
          role="checkbox"
          label={name}
          isSelected={selectedIds.includes(id)}
          disabled={selectedIds.length >= MAX_TEAMMATE_COUNT && !selectedIds.includes(id)}
          onPress={() => toggleTeammate(id)}
        />
      ))}
    </Section>
  );
}
