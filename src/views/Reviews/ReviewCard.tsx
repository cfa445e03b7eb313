import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { StatusCountBadges } from '../../component/evidence/ReferenceStatusBadge';
import { TouchableCard } from '../../component/layout/Card';
import { SPACING } from '../../component/theme/tokens';
import { useAppSelector } from '../../redux/hooks';
import { selectLinkedReferences } from '../../redux/reviews/reviewSelectors';
import type { ReviewRecord } from '../../utils/model/review';
import { formatRelativeTime } from '../../utils/text/formatRelativeTime';
import { ChecklistProgress } from './ChecklistProgress';

export function ReviewCard({ review, onPress }: { review: ReviewRecord; onPress: () => void }): ReactNode {
  const references = useAppSelector((state) => selectLinkedReferences(state, review));
  const decisions = review.decisions.trim().replace(/\s+/g, ' ');
  return (
    <TouchableCard onPress={onPress} style={styles.card}>
      <View style={styles.titles}>
        <AppText variant="headline">{review.title}</AppText>
        {decisions !== '' && (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {decisions}
          </AppText>
        )}
      </View>
      <ChecklistProgress checklist={review.checklist} />
      <View style={styles.details}>
        <AppText variant="caption" color="textMuted" style={styles.editTime}>
          {formatRelativeTime(review.updatedAt)}
        </AppText>
        <StatusCountBadges references={references} />
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  titles: { gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  editTime: { flexGrow: 1 },
});
