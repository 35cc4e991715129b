.card {
  padding: clamp(16px, 3vw, 24px);
  border-radius: 18px;
  background: var(--page);
  box-shadow: var(--card-shadow);
}
.card-header {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 16px;
  align-items: center;
}
.card-title {
  flex: 1 1 180px;
  min-width: 0;
}
.avatar {
  width: 54px;
  height: 54px;
  border-radius: 50%;
  background: var(--well);
  object-fit: cover;
}
.member-text {
  overflow: hidden;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.quote {
  display: grid;
  gap: 6px;
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--well);
}
.report {
  gap: 12px;
  padding-top: 16px;
  border-top: 1px solid var(--outline);
}

summary {
  width: fit-content;
  padding: 10px 0;
  margin: -10px 0;
  color: var(--accent);
  font-weight: 700;
  cursor: pointer;
}
details[open] summary {
  margin-bottom: 2px;
}

.photo-strip {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(180px, 40%), 1fr));
  gap: 8px;
}
.quote .photo-strip {
  grid-template-columns: repeat(auto-fill, 104px);
}
.photo-strip a {
  display: block;
  border-radius: 12px;
}
.photo-strip img {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 4;
  border-radius: 12px;
  background: var(--well);
  object-fit: contain;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chips:empty {
  display: none;
}
.chips li {
  padding: 4px 14px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  font-size: 14px;
}

.badge {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 8px;
  font-size: 13px;
  font-weight: 700;
  white-space: nowrap;
}
.badge-good {
  background: var(--good-soft);
  color: var(--good);
}
.badge-notice {
  background: var(--notice-soft);
  color: var(--notice);
}
.badge-danger {
  background: var(--danger-soft);
  color: var(--danger);
}
.badge-neutral {
  background: var(--hairline);
  color: var(--ink-soft);
}

.table-card {
  padding: 8px 12px;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 15px;
}
th,
td {
  padding: 12px;
  text-align: left;
  vertical-align: top;
}
th {
  color: var(--ink-faint);
  font-size: 13px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
td {
  border-top: 1px solid var(--hairline);
}
