import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { TextSpan } from '../../utils/preview/lexMarkdownBlock';
import { AppText, type AppTextProps } from '../AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { FONT_FAMILIES } from '../theme/typography';

export function SpanText({ spans, ...textProps }: AppTextProps & { spans: TextSpan[] }): ReactNode {
  const styles = useStyles();
  return (
    <AppText {...textProps}>
      {spans.map(({ text, style }, index) =>
        style ? (
          <Text key={index} style={styles[style]}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  code: { fontFamily: FONT_FAMILIES.monoMedium },
  strong: { fontFamily: FONT_FAMILIES.bold },
  // The app bundles no italic font.
  emphasis: { color: colors.textMuted },
}));
