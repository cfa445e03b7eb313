import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Badge } from '../../component/Badge';
import { LayoutStrip } from '../../component/fields/LayoutStrip';
import { IconButton } from '../../component/IconButton';
import { TouchableCard } from '../../component/layout/Card';
import { SPACING } from '../../component/theme/tokens';
import { countChanges } from '../../utils/diff/change';
import { diffLayouts } from '../../utils/diff/diffLayouts';
import type { Snapshot, Version } from '../../utils/model/version';
import { formatCount } from '../../utils/text/formatCount';
import { describeVersion } from './describeVersion';

function summarizeChanges(before: Snapshot, after: Snapshot): ComponentProps<typeof Badge> {
  const { breaking, additive, documentation } = countChanges(diffLayouts(before, after));
  const compatibleCount = additive + documentation;
  if (breaking > 0) return { tone: 'error', label: formatCount(breaking, 'breaking change') };
  if (compatibleCount > 0) return { label: formatCount(compatibleCount, 'compatible change') };
  return { tone: 'success', icon: 'check', label: 'Current layout' };
}

type VersionCardProps = {
  version: Version;
  currentSnapshot: Snapshot;
  onPress: () => void;
  onMenuPress: () => void;
};

export function VersionCard({ version, currentSnapshot, onPress, onMenuPress }: VersionCardProps): ReactNode {
  const description = describeVersion(version);
  const changeSummary = useMemo(
    () => summarizeChanges(version.snapshot, currentSnapshot),
    [version.snapshot, currentSnapshot],
  );

  return (
    <View>
      <TouchableCard
        aria-label={`Compare ${version.name}`}
        accessibilityHint={`${description}, ${changeSummary.label}`}
        onPress={onPress}
        onLongPress={onMenuPress}
        style={styles.card}
      >
        <AppText variant="headline" style={styles.name}>
          {version.name}
        </AppText>
        <LayoutStrip layout={version.snapshot} />
        <View style={styles.details}>
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
          <Badge {...changeSummary} />
        </View>
      </TouchableCard>
      <IconButton
        icon="dots-horizontal"
        color="textMuted"
        accessibilityLabel={`Actions for ${version.name}`}
        onPress={onMenuPress}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  name: { marginRight: 2 * SPACING.lg },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  menuButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
