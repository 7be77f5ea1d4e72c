import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

const HEADING_AND_LIST = /^([^\n•]+)\n(•[^]*)$/;

/** Shows the text word for word. A line above a bulleted list is set as its heading. */
export function SummaryText({ body }: { body: string }) {
  return (
    <Column>
      {body.split(/\n{2,}/).map((paragraph, index) => {
        const [, heading, list] = HEADING_AND_LIST.exec(paragraph) ?? [];
        return (
          <Text key={index} selectable>
            {heading && <Text font="semibold">{`${heading}\n`}</Text>}
            {list ?? paragraph}
          </Text>
        );
      })}
    </Column>
  );
}
