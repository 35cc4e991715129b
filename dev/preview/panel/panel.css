.panel {
  flex: none;
  width: 360px;
  overflow-y: auto;
  border-left: 1px solid #e8e6ea;
  background: #fff;
}
.panel-section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 16px 20px;
  border-bottom: 1px solid #f0f0f0;
}
.panel :is(h1, h2, p, ul, pre) {
  margin: 0;
}
.panel h1 {
  font-size: 18px;
}
.panel h2 {
  color: #6b6b76;
  font-size: 12px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.panel a {
  color: #cf2742;
}
.panel ul {
  display: grid;
  gap: 8px;
  padding: 0;
  list-style: none;
}
.panel ul:empty {
  display: none;
}
.panel label {
  display: inline-flex;
  gap: 6px;
  align-items: center;
  min-height: 28px;
}
.panel input {
  margin: 0;
  accent-color: #cf2742;
}
.panel :is(button, select) {
  padding: 6px 10px;
  border: 1px solid #d9d6dc;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.panel button:hover {
  background: #fff0f3;
}
.panel button:disabled {
  opacity: 0.5;
  cursor: default;
}
.panel pre {
  padding: 10px;
  border-radius: 8px;
  background: #f7f7f7;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.panel [role='alert'] {
  color: #b91c1c;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 10px;
  align-items: center;
}
.hint,
.persona-grid span {
  display: block;
  color: #6b6b76;
  font-size: 12px;
}
.persona-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.inbox {
  max-height: 220px;
  overflow-y: auto;
}
.inbox summary {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  cursor: pointer;
  overflow-wrap: anywhere;
}
.inbox code {
  flex: none;
  padding: 4px 8px;
  border-radius: 8px;
  background: #fff0f3;
  color: #cf2742;
  font-size: 16px;
  font-weight: 700;
  user-select: all;
}

.panel-toggle {
  display: none;
}

@media (max-width: 799px) {
  .panel {
    position: fixed;
    inset: 0;
    width: auto;
  }
  .panel[data-open='false'] {
    display: none;
  }
  .panel-toggle {
    position: fixed;
    top: 45%;
    right: 0;
    z-index: 1;
    display: block;
    padding: 10px 1px;
    border: 0;
    border-radius: 8px 0 0 8px;
    background: #1f1f1f;
    color: #fff;
    font-size: 11px;
    writing-mode: vertical-rl;
  }
}
