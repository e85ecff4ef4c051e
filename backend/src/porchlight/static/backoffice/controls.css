/* The back office's buttons and form fields. */

.button {
  min-height: 44px;
  padding: 0 18px;
  border-radius: 12px;
  font-size: inherit;
  white-space: nowrap;
}

.button.danger {
  background: var(--danger);
}

.button:hover {
  filter: brightness(0.95);
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 999px;
  background: color-mix(in srgb, var(--border) 36%, transparent);
}

.segments a {
  padding: 9px 18px;
  border-radius: 999px;
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}

.segments a[aria-current] {
  background: var(--primary);
  color: var(--surface);
}

.segments span {
  margin-left: 4px;
  font-weight: 400;
}

.field,
.field label {
  display: grid;
  gap: 6px;
}

.field :is(input, select, textarea) {
  width: 100%;
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid var(--border-emphasis);
  border-radius: 12px;
  background: var(--white);
  color: var(--text);
  font: inherit;
  font-weight: 400;
  resize: vertical;
}

.field.invalid :is(input, select, textarea) {
  border: 2px solid var(--danger);
}

.field-error {
  color: var(--danger);
  font-size: 13px;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  font-weight: 400;
}

.checkbox input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--primary);
}

details {
  border-top: 1px solid var(--border);
}

summary {
  padding-top: 12px;
  color: var(--heading);
  font-weight: 600;
  cursor: pointer;
}

details > .stack {
  gap: 12px;
  padding-top: 12px;
}
