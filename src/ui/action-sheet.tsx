import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { ListRow } from './list-row';
import { ListSection } from './list-section';
import { ScrollContent } from './screen';
import { Sheet } from './sheet';
import { SPACING } from './theme';

export interface SheetAction {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  /** Also called before the chosen action. */
  onClose: () => void;
}

/** A menu, at the bottom of the screen where a thumb reaches it. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollContent>
        <View style={styles.actions}>
          <ListSection>
            {actions.map(({ icon, label, description, isDestructive, onPress }) => (
              <ListRow
                key={label}
                title={label}
                description={description}
                titleColor={isDestructive ? 'error' : 'text'}
                leading={<Icon name={icon} color={isDestructive ? 'error' : 'text'} />}
                onPress={() => {
                  onClose();
                  onPress();
                }}
              />
            ))}
          </ListSection>
        </View>
      </ScrollContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: SPACING.md },
});
