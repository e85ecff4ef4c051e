/* The back office's page structure. Colours and fonts come from base.css. */

body {
  font-size: 14px;
  line-height: 20px;
  overflow-wrap: break-word;
}

.workspace {
  display: grid;
  grid-template-columns: 216px minmax(0, 1fr);
}

.standalone {
  min-height: 100vh;
  display: grid;
  place-items: center;
}

main,
.stack,
.card {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

main {
  width: 100%;
  max-width: 1280px;
  padding: 28px 32px 48px;
}

.standalone main {
  max-width: 520px;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 28px;
  height: 100vh;
  padding: 28px 16px 20px;
  background: var(--heading);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 8px;
  color: var(--accent-on-dark);
  font: 600 22px/24px var(--title-font);
  text-decoration: none;
}

.brand img {
  flex: none;
  padding: 4px;
  border-radius: 12px;
  background: var(--surface);
}

.brand small {
  display: block;
  color: var(--border);
  font: 600 10px/16px Inter, system-ui, sans-serif;
  letter-spacing: 2px;
  text-transform: uppercase;
}

.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 4px;
}

.sidebar nav a,
.sidebar-action {
  width: 100%;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--border);
  font: inherit;
  font-weight: 600;
  text-align: left;
  text-decoration: none;
  cursor: pointer;
}

.sidebar nav a:hover,
.sidebar-action:hover {
  background: var(--text);
}

.sidebar nav a[aria-current] {
  background: var(--primary);
  color: var(--surface);
}

.sidebar :focus-visible {
  outline-color: var(--accent-on-dark);
}

.page-header,
.card-header,
.toolbar,
.row,
.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.page-header,
.card-header,
.toolbar {
  justify-content: space-between;
}

.page-header,
.toolbar,
.filters {
  align-items: flex-end;
}

.row:empty {
  display: none;
}

.filters .field {
  min-width: 170px;
}

.filters.wide .field:first-of-type {
  flex: 1;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 360px;
  align-items: start;
  gap: 16px;
}

.columns.editor {
  grid-template-columns: minmax(0, 560px) 240px;
}

.narrow {
  max-width: 560px;
}

.button-pair {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.button-pair > * {
  flex: 1;
}

.ad-grid,
.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(150px, 1fr));
  gap: 12px;
}

.ad-grid {
  grid-template-columns: repeat(auto-fill, minmax(220px, 1fr));
}

.photos.single {
  grid-template-columns: minmax(0, 340px);
}

@media (max-width: 1020px) {
  .workspace,
  .columns,
  .columns.editor {
    grid-template-columns: minmax(0, 1fr);
    align-content: start;
  }

  .sidebar,
  .sidebar nav {
    position: static;
    flex-flow: row wrap;
    align-items: center;
    height: auto;
  }

  .sidebar {
    gap: 12px;
    padding: 12px;
  }

  .sidebar nav a {
    width: auto;
  }

  main {
    padding: 20px 16px;
  }
}
