@font-face {
  font-family: Outfit-Light;
  src: url("../../android/app/src/main/assets/fonts/Outfit-Light.ttf");
}
@font-face {
  font-family: Outfit-Regular;
  src: url("../../android/app/src/main/assets/fonts/Outfit-Regular.ttf");
}
@font-face {
  font-family: Outfit-Medium;
  src: url("../../android/app/src/main/assets/fonts/Outfit-Medium.ttf");
}
@font-face {
  font-family: Outfit-SemiBold;
  src: url("../../android/app/src/main/assets/fonts/Outfit-SemiBold.ttf");
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}

/* Outfit has no Japanese, and Android falls back on the nearest weight. */
@font-face {
  font-family: Outfit-SemiBold;
  src: local("Noto Sans CJK JP Bold");
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
