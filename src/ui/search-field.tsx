import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput } from './text-input';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, usePalette } from './theme';

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ label, query, onChangeQuery }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.box, { backgroundColor: usePalette().raised }]}>
      <Icon name="magnify" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('fields.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.field,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.sm },
});
