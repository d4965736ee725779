/* The family names match the ones that the native projects register. */
@font-face {
  font-family: Poppins-Regular;
  src: url('../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  src: url('../src/assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../src/assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: Poppins-Bold;
  src: url('../src/assets/fonts/Poppins-Bold.ttf');
}

@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #081041;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A browser scrolls hidden overflow to reveal a field that is focused while its sheet slides in. */
#root div:has([role='dialog']) {
  overflow: clip !important;
}

/* Phones draw no scrollbar gutter and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}
