import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme';

interface DisclosureRowProps {
  icon?: IconName;
  title: string;
  description?: string;
  /** Line breaks separate its paragraphs. */
  body: string;
}

/** A row that shows or hides its body on a tap. */
export function DisclosureRow({ icon, title, description, body }: DisclosureRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={title}
        description={description}
        aria-expanded={isExpanded}
        leading={icon && <IconTile icon={icon} tone={isExpanded ? 'tinted' : 'neutral'} />}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.body}>
          {body.split(/\n+/).map((paragraph, index) => (
            <Text key={index} variant="detail" selectable>
              {paragraph}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs },
});
