// The least that a tap can cost in react-native-web: 64 switches with local state, and no store or gesture.

import range from 'lodash/range';
import { useState } from 'react';
import { AppRegistry, Pressable, Text, View } from 'react-native';

function BaselineSwitch() {
  const [isSet, setIsSet] = useState(false);
  return (
    <Pressable
      role="switch"
      aria-checked={isSet}
      onPress={() => setIsSet(!isSet)}
      style={({ pressed }) => ({ width: 44, height: 44, opacity: pressed ? 0.6 : 1 })}
    >
      <Text>{isSet ? 1 : 0}</Text>
    </Pressable>
  );
}

function BaselinePage() {
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap' }}>
      {range(64).map((index) => (
        <BaselineSwitch key={index} />
      ))}
    </View>
  );
}

AppRegistry.registerComponent('Baseline', () => BaselinePage);
AppRegistry.runApplication('Baseline', { rootTag: document.getElementById('root') });
