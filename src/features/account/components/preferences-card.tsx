import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard, ListRow } from '@/components/list-row';
import { SegmentedControl } from '@/components/segmented-control';
import { usePreferences } from '@/stores/preferences';

const THEME_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const LENGTH_UNIT_OPTIONS = [
  { value: 'cm', label: 'Centimeters' },
  { value: 'in', label: 'Inches' },
] as const;

export function PreferencesCard(): ReactNode {
  const preferences = usePreferences();
  return (
    <ListCard>
      <ListRow label="Theme">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={preferences.theme}
          onChange={(theme) => usePreferences.setState({ theme })}
          style={styles.control}
        />
      </ListRow>
      <ListRow label="Units">
        <SegmentedControl
          label="Units"
          options={LENGTH_UNIT_OPTIONS}
          value={preferences.lengthUnit}
          onChange={(lengthUnit) => usePreferences.setState({ lengthUnit })}
          style={styles.control}
        />
      </ListRow>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  control: { minWidth: 216 },
});
