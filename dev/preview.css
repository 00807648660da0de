@font-face {
  font-family: Barlow-Regular;
  src: url("../assets/fonts/Barlow-Regular.ttf");
}
@font-face {
  font-family: Barlow-Medium;
  src: url("../assets/fonts/Barlow-Medium.ttf");
}
@font-face {
  font-family: Barlow-SemiBold;
  src: url("../assets/fonts/Barlow-SemiBold.ttf");
}
@font-face {
  font-family: Barlow-Bold;
  src: url("../assets/fonts/Barlow-Bold.ttf");
}
@font-face {
  font-family: BarlowSemiCondensed-Medium;
  src: url("../assets/fonts/BarlowSemiCondensed-Medium.ttf");
}
@font-face {
  font-family: BarlowSemiCondensed-Bold;
  src: url("../assets/fonts/BarlowSemiCondensed-Bold.ttf");
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}

/* A phone draws CJK text in the system font, at the weight of the bundled font around it. */
@font-face {
  font-family: Barlow-SemiBold;
  src:
    local("Noto Sans CJK JP Bold"), local("HiraginoSans-W6"),
    local("Yu Gothic Bold");
  unicode-range: U+3000-D7FF, U+FF00-FFEF;
}
@font-face {
  font-family: Barlow-Bold;
  src:
    local("Noto Sans CJK JP Bold"), local("HiraginoSans-W6"),
    local("Yu Gothic Bold");
  unicode-range: U+3000-D7FF, U+FF00-FFEF;
}

html,
body {
  height: 100%;
  margin: 0;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  background: #2a2622;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

#root * {
  scrollbar-width: none;
}

/* The browser cannot see allowFontScaling={false}, which the Clock, digits and icons set. */
[data-testid="clock-screen"],
[data-testid="clock-digits"],
[style*="MaterialDesignIcons"] {
  text-size-adjust: 100%;
}

@media (min-width: 600px) and (pointer: fine) {
  #root {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 32px;
    box-shadow:
      0 0 0 8px #0c0a08,
      0 24px 64px #0008;
  }
}
