import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { TitleRefContext } from './OverlayFrame';

export function OverlayTitle({ title, numberOfLines }: { title: string; numberOfLines?: number }): ReactNode {
  return (
    <View ref={useContext(TitleRefContext)} accessible role="heading">
      <AppText variant="headline" numberOfLines={numberOfLines}>
        {title}
      </AppText>
    </View>
  );
}
