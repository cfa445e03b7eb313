import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Button } from '../../component/Button';
import { IconButton } from '../../component/IconButton';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, RADIUS, SPACING } from '../../component/theme/tokens';
import { MAX_ZOOM, MIN_ZOOM, scaleZoom } from './zoom';

type FieldListHeaderProps = { zoom: number; onZoomChange: (zoom: number) => void; onAddField: () => void };

export function FieldListHeader({ zoom, onZoomChange, onAddField }: FieldListHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="headline"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        Fields
      </AppText>
      <View style={styles.zoomControl}>
        <IconButton
          icon="magnify-minus-outline"
          size={20}
          accessibilityLabel="Zoom out"
          isDisabled={zoom === MIN_ZOOM}
          onPress={() => onZoomChange(scaleZoom(zoom, 0.5))}
        />
        <AppText variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {zoom}×
        </AppText>
        <IconButton
          icon="magnify-plus-outline"
          size={20}
          accessibilityLabel="Zoom in"
          isDisabled={zoom === MAX_ZOOM}
          onPress={() => onZoomChange(scaleZoom(zoom, 2))}
        />
      </View>
      <Button label="Add field" icon="plus" variant="secondary" size="small" onPress={onAddField} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  title: { flexGrow: 1 },
  zoomControl: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 36,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceRaised,
  },
}));
