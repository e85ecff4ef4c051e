/* The back office's text, cards, tags and tables. */

h2,
h3:not(.overline) {
  color: var(--heading);
  font: 600 18px/24px var(--title-font);
}

time {
  white-space: nowrap;
}

.hint,
dt,
.pager {
  color: var(--text-muted);
  font-size: 13px;
  line-height: 18px;
}

.member-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

blockquote {
  padding: 10px 14px;
  border-left: 3px solid var(--border-emphasis);
  border-radius: 4px;
  background: var(--surface-inset);
}

.card {
  gap: 12px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 8px color-mix(in srgb, var(--text) 7%, transparent);
}

.card.flush {
  gap: 0;
  padding: 0;
  overflow-x: auto;
}

.empty {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding: 56px 32px;
  text-align: center;
}

.empty p {
  color: var(--text-muted);
}

.banner,
.tag {
  --tone: var(--text-muted);
  background: color-mix(in srgb, var(--tone) 12%, var(--surface));
  color: color-mix(in srgb, var(--tone) 80%, var(--heading));
  font-weight: 600;
}

.banner {
  padding: 12px 16px;
  border: 1px solid var(--tone);
  border-radius: 12px;
}

.tag {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 999px;
  font-size: 12px;
  white-space: nowrap;
}

:is(.banner, .tag).success {
  --tone: var(--success);
}

:is(.banner, .tag).danger {
  --tone: var(--danger);
}

.tag.warning {
  background: var(--accent-on-dark);
  color: var(--heading);
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 10px 16px;
  border-bottom: 1px solid var(--border);
  text-align: left;
}

th {
  background: var(--surface-inset);
  color: var(--text-muted);
  font-size: 12px;
  font-weight: 600;
}

.flush tbody tr:hover {
  background: var(--surface-inset);
}

.flush > table:last-child tbody tr:last-child td,
.compact tr:last-child td {
  border-bottom: 0;
}

.compact td {
  padding: 8px 12px 8px 0;
  vertical-align: top;
}

.compact .end {
  padding-right: 0;
  text-align: right;
}

.pager {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px 16px;
}

.pager span {
  flex: 1;
}

.member {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 32px;
  color: var(--heading);
  font: 600 16px/22px var(--title-font);
  text-decoration: none;
}

.member:hover {
  color: var(--primary);
  text-decoration: underline;
}

.avatar {
  flex: none;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--border);
  object-fit: cover;
  clip-path: circle();
}

