.card {
  min-width: 0;
  padding: 1rem 1.25rem;
  border-radius: 10px;
  background: var(--card);
  box-shadow:
    0 0 0 1px var(--line),
    0 1px 3px #0000000f;
}
.card > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
  min-height: 2.5rem;
  margin-bottom: 0.5rem;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 2.5rem;
  padding: 0 1rem;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--card);
  color: var(--ink);
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
}
.button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--inverse);
}
.button:hover {
  filter: brightness(0.94);
}
.button:disabled {
  border-color: var(--line);
  background: var(--card);
  color: var(--quiet);
  cursor: progress;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 0.25rem;
}
.field > :first-child {
  font-weight: 700;
}
.field :is(input, select) {
  height: 2.5rem;
  padding: 0 0.625rem;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--card);
}
.field [aria-invalid='true'] {
  border-color: var(--error);
}
.field-error {
  color: var(--error);
}

.segments {
  display: inline-flex;
  flex-wrap: wrap;
  padding: 3px;
  border-radius: 10px;
  background: var(--line);
  font-size: 0.875rem;
}
.segments a {
  display: flex;
  align-items: center;
  min-height: 2.125rem;
  padding: 0 0.75rem;
  border-radius: 8px;
  color: var(--ink);
  text-decoration: none;
}
.segments a:hover {
  background: var(--card);
}
.segments a[aria-current] {
  background: var(--primary);
  color: var(--inverse);
  font-weight: 700;
}

:is(.badge, .disc, .notice).accent {
  background: var(--accent-soft);
  color: var(--accent);
}
.success {
  background: var(--success-soft);
  color: var(--success);
}
.warning {
  background: var(--warning-soft);
  color: var(--warning);
}
.error {
  background: var(--error-soft);
  color: var(--error);
}
.plain {
  background: var(--line);
  color: var(--quiet);
}
.badges {
  display: inline-flex;
  flex-wrap: wrap;
  gap: 0.25rem;
}
.badge {
  padding: 0.125rem 0.625rem;
  border-radius: 1rem;
  font-size: 0.8125rem;
  font-weight: 700;
  white-space: nowrap;
}
.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: 50%;
  font-size: 1.0625rem;
}
.notice {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  padding: 0.625rem 1rem;
  border-radius: 10px;
}
.notice > span:not(.icon) {
  flex: 1;
}
.empty {
  display: grid;
  justify-items: center;
  gap: 0.375rem;
  padding: 3rem 1rem;
  text-align: center;
  overflow-wrap: anywhere;
}
.empty .icon {
  color: var(--accent);
  font-size: 2rem;
}
.empty strong {
  font-size: 1.125rem;
}
.loading {
  padding: 4rem;
  text-align: center;
}

.scroller {
  overflow: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}
th,
td {
  padding: 0.5rem 0.75rem;
  border-top: 1px solid var(--line);
  text-align: left;
  vertical-align: baseline;
}
thead th {
  position: sticky;
  top: 0;
  border: 0;
  background: var(--card);
  color: var(--quiet);
  font-size: 0.8125rem;
}
tbody tr:hover {
  background: var(--page);
}
tbody tr[aria-current] {
  background: var(--accent-soft);
}
.code {
  font-weight: 700;
  text-decoration: none;
}
.code:hover,
.back:hover,
.figure:hover strong {
  text-decoration: underline;
}
.pager {
  display: flex;
  align-items: center;
  justify-content: end;
  gap: 0.75rem;
  padding-top: 0.75rem;
  border-top: 1px solid var(--line);
}

.tile {
  display: flex;
  align-items: center;
  gap: 0.875rem;
  color: inherit;
  text-decoration: none;
}
.tile > :nth-child(2) {
  flex: 1;
}
.tile b {
  font-size: 1.5rem;
}
a.tile {
  padding: 0.75rem 1rem;
}
a.tile:hover {
  box-shadow: 0 0 0 2px var(--accent);
}
