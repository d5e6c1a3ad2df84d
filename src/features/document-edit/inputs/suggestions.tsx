import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/controls/button';
import { ChipRow } from '../../../ui/controls/chip';
import { SPACING } from '../../../ui/theme/tokens';

interface SuggestionsProps {
  options: { label: string; text: string }[];
  onSelect: (text: string) => void;
}

/** A line of buttons under an input, each of which replaces the input's text. */
export function Suggestions({ options, onSelect }: SuggestionsProps) {
  if (options.length === 0) return null;
  return (
    <View style={styles.suggestions}>
      <ChipRow>
        {options.map(({ label, text }) => (
          <Button key={text} label={label} variant="secondary" isCompact onPress={() => onSelect(text)} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginTop: -SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
