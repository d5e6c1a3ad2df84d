import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ComponentProps, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/controls/icon-button';
import { TextField } from '../../ui/controls/text-field';
import { useLocale } from '../../ui/locale-scope';
import { SPACING } from '../../ui/theme/tokens';

/** The text can be shown, also because iOS restricts the keyboards of a secure field. */
export function PassphraseField(props: ComponentProps<typeof TextField>) {
  const { t } = useLocale();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          {...props}
          secureTextEntry={!isVisible}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
        />
      </View>
      <View style={styles.toggle}>
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'backup.passphrase.hide' : 'backup.passphrase.show')}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // The negative margin gives the field's end padding to its text.
  field: { flex: 1, marginEnd: -SPACING.lg },
  toggle: { paddingTop: SPACING.md, paddingEnd: SPACING.xs },
});
