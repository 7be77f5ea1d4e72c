import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

const BULLET = '• ';

/** Shows the text word for word. A line above a bulleted list is set as its heading. */
export function SummaryText({ body }: { body: string }) {
  return (
    <Column>
      {body.split(/\n{2,}/).map((paragraph, index) => (
        <Paragraph key={index} lines={paragraph.split('\n')} />
      ))}
    </Column>
  );
}

function Paragraph({ lines }: { lines: string[] }) {
  return (
    <View>
      {lines.map((line, index) => {
        if (line.startsWith(BULLET))
          return <ListItem key={index} text={line.slice(BULLET.length)} />;
        const isHeading = index === 0 && lines[1]?.startsWith(BULLET);
        return (
          <Text key={index} font={isHeading ? 'semibold' : undefined} selectable>
            {line}
          </Text>
        );
      })}
    </View>
  );
}

function ListItem({ text }: { text: string }) {
  return (
    <View style={styles.item}>
      <Text aria-hidden>•</Text>
      <Text selectable style={styles.itemText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.sm },
  itemText: { flex: 1 },
});
