.workspace {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
  height: 100dvh;
  padding: 32px 20px 24px;
  overflow-y: auto;
  border-right: 1px solid var(--hairline);
  background: var(--page);
}
.sidebar .brand {
  padding: 0 12px 16px;
}
.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 4px;
}
.sidebar nav a {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  padding: 0 14px;
  border-radius: 12px;
  color: var(--ink-soft);
  font-weight: 700;
  text-decoration: none;
}
.sidebar nav a:hover {
  background: var(--well);
}
.sidebar nav a[aria-current] {
  background: var(--blush);
  color: var(--accent);
}
.count {
  min-width: 24px;
  padding: 0 7px;
  border-radius: 12px;
  background: var(--accent);
  color: var(--page);
  font-size: 13px;
  line-height: 24px;
  text-align: center;
}

.page {
  width: min(100%, 980px);
  margin: 0 auto;
  padding: 32px clamp(16px, 4vw, 40px) 80px;
}
.empty {
  padding: 56px 24px;
  border: 1px dashed var(--field-outline);
  border-radius: 16px;
  color: var(--ink-soft);
  text-align: center;
}

.toast {
  position: fixed;
  inset: auto 16px 24px;
  width: fit-content;
  margin: auto;
  padding: 14px 24px;
  border-radius: 16px;
  background: var(--ink);
  color: var(--page);
  box-shadow: var(--floating-shadow);
  pointer-events: none;
}
.toast[data-error='true'] {
  background: var(--danger);
}

@media (max-width: 799px) {
  .workspace {
    display: block;
  }
  .sidebar {
    position: static;
    flex-flow: row wrap;
    align-items: center;
    justify-content: space-between;
    height: auto;
    padding: 16px;
  }
  .sidebar .brand {
    padding: 0;
  }
  .sidebar .caption {
    display: none;
  }
  .sidebar nav {
    flex: 100%;
    flex-flow: row wrap;
    order: 1;
  }
}
