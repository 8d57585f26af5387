import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { useFakeState, type FakesProps } from './useFakeState';
import type { FakeState } from '../fakes/fakeState';

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function PanelRow({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.row}>
      <Text variant="footnote" color="textSecondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

interface ChoiceRowProps<Value> {
  label: string;
  /** Values by label. */
  choices: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>({ label, choices, value, onChange }: ChoiceRowProps<Value>) {
  const choiceLabels = Object.keys(choices);
  return (
    <PanelRow label={label}>
      <ScrollView horizontal contentContainerStyle={styles.fullWidth}>
        <SegmentedControl
          label={label}
          values={choiceLabels}
          selectedValue={choiceLabels.find((choiceLabel) => choices[choiceLabel] === value) ?? ''}
          getValueLabel={String}
          onChange={(choiceLabel) => onChange(choices[choiceLabel])}
          style={styles.fullWidth}
        />
      </ScrollView>
    </PanelRow>
  );
}

interface FieldRowProps<Field extends keyof FakeState> extends FakesProps {
  field: Field;
  label: string;
  choices: Record<string, FakeState[Field]>;
}

/** A `ChoiceRow` bound to one field of the state. */
export function FieldRow<Field extends keyof FakeState>(props: FieldRowProps<Field>) {
  const { fakes, field, ...rowProps } = props;
  return (
    <ChoiceRow
      {...rowProps}
      value={useFakeState(fakes)[field]}
      onChange={(value) => fakes.updateState({ [field]: value })}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  row: { gap: spacing.xs },
  fullWidth: { flexGrow: 1 },
});
