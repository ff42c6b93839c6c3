@font-face {
  font-family: 'Poppins-Regular';
  src: url('../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: 'Poppins-Medium';
  src: url('../src/assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('../src/assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: 'Nunito-SemiBold';
  src: url('../src/assets/fonts/Nunito-SemiBold.ttf');
}

@font-face {
  font-family: 'Nunito-ExtraBold';
  src: url('../src/assets/fonts/Nunito-ExtraBold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #040b11;
}

#root {
  display: flex;
}

/* As on a phone, glyph widths do not depend on the desktop's font hinting. */
body {
  text-rendering: geometricPrecision;
}
