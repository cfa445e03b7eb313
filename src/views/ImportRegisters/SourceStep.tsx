import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Icon, type IconName } from '../../component/Icon';
import { Card } from '../../component/layout/Card';
import { ScrollContent } from '../../component/layout/ScrollContent';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../component/theme/tokens';
import { SourceButtons, type SourceButtonsProps } from './SourceButtons';
import { StepScreen } from './StepScreen';

const FORMATS: { icon: IconName; title: string; description: string; example: string }[] = [
  {
    icon: 'chip',
    title: 'CMSIS-SVD file',
    description: 'A whole device, from the vendor’s SDK.',
    example: '<name>MODE</name>\n<bitRange>[6:4]</bitRange>',
  },
  {
    icon: 'pound',
    title: 'C header',
    description: 'Shift and mask macros, or GENMASK().',
    example: '#define CTRL_MODE_Pos 4\n#define CTRL_MODE_Msk 0x70',
  },
  {
    icon: 'table',
    title: 'Field table',
    description: 'CSV, Markdown or rows from a datasheet.',
    example: 'Bits  Name  Access  Reset\n6:4   MODE  R/W     0x3',
  },
];

export function SourceStep({ onSelectSource }: SourceButtonsProps): ReactNode {
  const styles = useStyles();
  return (
    <StepScreen footer={<SourceButtons onSelectSource={onSelectSource} />}>
      <ScrollContent>
        <AppText color="textMuted">
          Choose a file or paste text in any of these formats. Each register you select becomes a project.
        </AppText>
        {FORMATS.map(({ icon, title, description, example }) => (
          <Card key={title} style={styles.card}>
            <View style={styles.heading}>
              <Icon name={icon} />
              <View style={styles.titles}>
                <AppText role="heading" variant="bodyStrong">
                  {title}
                </AppText>
                <AppText variant="caption" color="textMuted">
                  {description}
                </AppText>
              </View>
            </View>
            <View style={styles.example}>
              <AppText variant="monoSmall">{example}</AppText>
            </View>
          </Card>
        ))}
      </ScrollContent>
    </StepScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  example: { padding: SPACING.md, borderRadius: RADIUS.badge, backgroundColor: colors.background },
}));
