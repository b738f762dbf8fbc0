/* BlinkMacSystemFont is in react-native-web's system font stack, so system text renders in Inter. */
@font-face {
  font-family: 'BlinkMacSystemFont';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2');
}

@font-face {
  font-family: 'BlinkMacSystemFont';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

@font-face {
  font-family: 'Ionicons';
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

* {
  scrollbar-width: none;
}

body {
  margin: 0;
  overflow: hidden;
  font-family: 'BlinkMacSystemFont', sans-serif;
  -webkit-font-smoothing: antialiased;
}

/* React Navigation sets system-ui inline, and no @font-face can replace a generic family. */
[style*='system-ui'] {
  font-family: 'BlinkMacSystemFont', sans-serif !important;
}

#root {
  display: flex;
  height: 100dvh;
  overflow: clip;
}

/* Phones draw no focus outline; the app's fields have their own focus style. */
input:focus,
textarea:focus {
  outline: none;
}

dialog {
  --separator: 1px solid light-dark(#d9d8de, #45444c);
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  outline: none;
  background: light-dark(#f7f7f9, #2a2930);
  font-size: 15px;
  text-align: center;

  &::backdrop {
    background: #0007;
  }

  h2 {
    margin: 20px 16px 0;
    font-size: 17px;
    font-weight: 600;
  }

  p {
    margin: 6px 16px 0;
    font-size: 13px;
    line-height: 18px;
  }

  input {
    box-sizing: border-box;
    width: 238px;
    margin-top: 14px;
    padding: 10px;
    border: var(--separator);
    border-radius: 10px;
    background: none;
    font: inherit;
  }

  footer {
    display: flex;
    margin-top: 18px;
    border-top: var(--separator);
  }

  button {
    flex: 1;
    min-height: 46px;
    border: 0;
    background: none;
    color: light-dark(#0062cc, #5eaeff);
    font: inherit;
    cursor: pointer;
  }

  button + button {
    border-left: var(--separator);
    font-weight: 600;
  }

  button.destructive {
    color: light-dark(#c22727, #ff8a80);
  }
}

.notification-banner {
  position: fixed;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  display: grid;
  gap: 2px;
  width: calc(100% - 16px);
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: Canvas;
  box-shadow: 0 4px 24px rgb(0 0 0 / 30%);
  color: CanvasText;
  font-size: 14px;
  text-align: left;
}

/* A multi-line TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}
