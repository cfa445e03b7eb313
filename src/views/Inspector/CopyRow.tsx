import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { IconButton } from '../../component/IconButton';
import type { TextVariant } from '../../component/theme/typography';
import { useCopyText } from '../shared/useCopyText';

type CopyRowProps = {
  label: string;
  /** Completes "Copy …" and "Copied …". */
  noun: string;
  /** `null` while there is nothing to copy. */
  text: string | null;
  variant: TextVariant;
};

export function CopyRow({ label, noun, text, variant }: CopyRowProps): ReactNode {
  const copyText = useCopyText();
  return (
    <View style={styles.row}>
      <View style={styles.textBlock}>
        <AppText variant="small" color="textMuted">
          {label}
        </AppText>
        <AppText variant={variant} selectable>
          {text ?? '–'}
        </AppText>
      </View>
      <IconButton
        icon="content-copy"
        size={18}
        color="textMuted"
        accessibilityLabel={`Copy ${noun}`}
        isDisabled={text === null}
        onPress={() => text !== null && copyText(text, noun)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  textBlock: { flexGrow: 1, flexShrink: 1, gap: 2 },
  button: { marginVertical: -4, marginRight: -10 },
});
