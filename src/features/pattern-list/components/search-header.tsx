import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { FloatingBar } from '@/components/card';
import { Icon } from '@/components/icon';
import { useIsScreenActive } from '@/components/overlays/use-is-screen-active';
import { ThemedTextInput } from '@/components/text-field';
import { SPACING } from '@/lib/theme';
import { useDismissRequest } from '@/lib/use-dismiss-request';

interface SearchHeaderProps {
  query: string;
  onChangeQuery: (query: string) => void;
  onClose: () => void;
}

/** Replaces the tab's header during a search. */
export function SearchHeader({ query, onChangeQuery, onClose }: SearchHeaderProps): ReactNode {
  useDismissRequest(onClose, useIsScreenActive());
  return (
    <View style={styles.header}>
      <FloatingBar style={styles.field}>
        <Icon icon={Search} color="textMuted" />
        <ThemedTextInput
          role="searchbox"
          aria-label="Search patterns"
          placeholder="Name or kind of piece"
          value={query}
          onChangeText={onChangeQuery}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
        />
      </FloatingBar>
      <Button variant="plain" label="Cancel" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.tiny,
    paddingTop: SPACING.gap - 1,
    paddingBottom: SPACING.small - 1,
  },
  field: { flex: 1, gap: SPACING.small, paddingVertical: 0, paddingHorizontal: SPACING.gap },
});
