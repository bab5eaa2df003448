@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
}

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
  align-content: center;
}

.notice {
  position: fixed;
  inset: 8px 8px auto;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: #333333;
  color: #ffffff;
  font: 14px system-ui;
  text-align: left;
  white-space: pre-line;
}

.pdf {
  flex: 1 1 0;
  overflow: auto;
  padding: 10px;
}

.pdf canvas {
  display: block;
  width: 100%;
  max-width: 800px;
  margin: 0 auto 10px;
  box-shadow: 0 1px 4px #00000040;
}
