main {
  display: flex;
  flex-direction: column;
  max-width: 430px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 8px 16px 16px;
}

nav {
  min-height: 44px;
  margin-bottom: 22px;
}

h1 {
  margin: 4px 0 8px;
}

svg {
  flex: none;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

main > form {
  display: flex;
  flex-direction: column;
  margin-top: 24px;
}

label {
  margin-bottom: 8px;
}

.back {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 1px solid var(--border);
  border-radius: 50%;
  background: var(--surface);
  color: var(--heading);
  cursor: pointer;
}

.back:active {
  background: var(--primary-tint);
}

/* The actions follow the field, because iOS lays its keyboard over the bottom of a page. */
.actions {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin-top: 24px;
}

.button[aria-busy='true'] {
  opacity: 0.6;
}

.code {
  position: relative;
}

/* One input takes typing, pasting and autofill. It lies over the boxes, which show its digits. */
.code.segmented .input {
  position: absolute;
  inset: 0;
  border: 0;
  outline: 0;
  background: transparent;
  color: transparent;
  caret-color: transparent;
  -webkit-text-fill-color: transparent;
  -webkit-background-clip: text;
  background-clip: text;
}

.code.segmented .input::selection {
  background: transparent;
}

.digits {
  display: flex;
  gap: 8px;
}

.digits span {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 60px;
  border: 1px solid var(--border-emphasis);
  border-radius: 12px;
  background: var(--white);
  color: var(--heading);
  font-size: 1.5rem;
  font-weight: 600;
}

.input:focus + .digits .current {
  border: 2px solid var(--primary);
}

.input[aria-invalid='true'] + .digits span {
  border: 2px solid var(--danger);
}
