:root {
  --surface: #fefaf0;
  --heading: #2c1a0e;
  --primary: #8b2e3c;
  --accent-on-dark: #f0d98c;
}

html,
body {
  position: fixed;
  inset: 0;
  margin: 0;
  overflow: hidden;
  background: var(--heading);
  font-family: system-ui, sans-serif;
  touch-action: none;
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

canvas {
  display: block;
}
