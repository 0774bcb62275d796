@font-face {
  font-family: MaterialDesignIcons;
  src: url('./generated/icons.woff2') format('woff2');
  font-display: block;
}

html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
  background: #0f172a;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #64748b transparent;
}

/* The same faces as react-native-web gives to text. */
select,
input[type='date'] {
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif !important;
}

/* Text inputs show their focus on the box around them. */
:focus-visible:not(textarea, input:not([type='date'])) {
  outline: 2px solid rgb(var(--ink));
  outline-offset: -2px;
}
