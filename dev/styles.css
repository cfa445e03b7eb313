@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: JetBrainsMono-Regular;
  src: url('../assets/fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('../assets/fonts/JetBrainsMono-Medium.ttf');
}

@font-face {
  font-family: JetBrainsMono-Bold;
  src: url('../assets/fonts/JetBrainsMono-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* expo-checkbox fills an unchecked box with white only in the browser. A checked box has an inline color. */
input[type='checkbox'] + div {
  background-color: transparent;
}

/* A covered screen keeps its size on a phone. With `display: none`, its FlashList would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* As in Yoga, text wraps at its parent's width and gives way to its siblings only if it has `flexShrink`. */
:where([dir='auto']) {
  flex-shrink: 0;
  max-width: 100%;
}
