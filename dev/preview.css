@font-face {
  font-family: Literata-Regular;
  src: url('../assets/fonts/Literata-Regular.ttf');
}
@font-face {
  font-family: Literata-Medium;
  src: url('../assets/fonts/Literata-Medium.ttf');
}
@font-face {
  font-family: Literata-SemiBold;
  src: url('../assets/fonts/Literata-SemiBold.ttf');
}
@font-face {
  font-family: Literata-Bold;
  src: url('../assets/fonts/Literata-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html {
  display: flex;
  height: 100%;
  color-scheme: light dark;
  background: light-dark(#dde5df, #05080f);
}

/* The transform keeps fixed-position sheets inside the phone-sized body. */
body {
  width: 100%;
  height: 100%;
  margin: auto;
  overflow: hidden;
  transform: translateZ(0);
}

@media (min-width: 500px) {
  body {
    width: 390px;
    max-height: 844px;
    border-radius: 28px;
    box-shadow: 0 12px 48px #0003;
  }
}

#root {
  display: flex;
  height: 100%;
}

/* A phone draws neither scroll bars nor a focus outline inside a field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}
select {
  outline: none;
}

.date-time-input {
  position: relative;
  display: flex;
  flex-grow: 1;
  align-items: center;
  min-width: 44px;
  min-height: 44px;
}
.date-time-input input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
