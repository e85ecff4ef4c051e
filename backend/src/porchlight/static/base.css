/* The app's theme, for the server's pages. The values are those of frontend/src/theme. */

@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url('/fonts/fraunces-600.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('/fonts/inter-400.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600 700;
  font-display: swap;
  src: url('/fonts/inter-600.ttf');
}

:root {
  --background: #f6f1e8;
  --surface: #fefaf0;
  --surface-inset: #f8f0e4;
  --white: #ffffff;
  --heading: #2c1a0e;
  --text: #3a2818;
  --text-muted: #7a5c3a;
  --border: #d9c7ad;
  --border-emphasis: #b8956a;
  --primary: #8b2e3c;
  --primary-pressed: #6f2230;
  --primary-tint: #f8e9e5;
  --accent-on-dark: #f0d98c;
  --danger: #b33a3a;
  --success: #2e7d32;
  --title-font: Fraunces, Georgia, serif;
  color-scheme: only light;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem / 1.47 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
}

h1,
h2 {
  color: var(--heading);
  font: 600 1.875rem / 1.2 var(--title-font);
  letter-spacing: -0.5px;
}

h2 {
  font-size: 1.25rem;
  letter-spacing: -0.2px;
}

strong,
label {
  color: var(--heading);
  font-weight: 600;
}

a {
  color: var(--primary);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.overline {
  color: var(--primary);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 2px;
  text-transform: uppercase;
}

.muted {
  color: var(--text-muted);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 16px;
  background: var(--primary);
  color: var(--surface);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  background: var(--primary-pressed);
}

.button.secondary {
  border-color: var(--border-emphasis);
  background: var(--surface);
  color: var(--heading);
}

.button.text {
  min-height: 44px;
  background: none;
  color: var(--primary);
  font-size: 0.9375rem;
}

.button.secondary:active,
.button.text:active {
  background: var(--primary-tint);
}

.input {
  width: 100%;
  min-height: 52px;
  padding: 12px 16px;
  border: 1px solid var(--border-emphasis);
  border-radius: 12px;
  background: var(--white);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
}

.input::placeholder {
  color: var(--text-muted);
}

.input:focus {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}

.input[aria-invalid='true'] {
  outline: 2px solid var(--danger);
  outline-offset: -2px;
}

.error {
  display: flex;
  gap: 8px;
  margin-top: 8px;
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 600;
}
