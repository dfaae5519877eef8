.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(32rem, 100%), 1fr));
  gap: 1rem;
}
.chart {
  position: relative;
  height: 13rem;
}
.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem 1rem;
  margin: 0.5rem 0;
  font-size: 0.8125rem;
}
.legend i {
  display: inline-block;
  width: 0.625rem;
  height: 0.625rem;
  border-radius: 3px;
}
.figures .scroller {
  max-height: 19rem;
}
.figures :is(th, td) {
  padding: 0.3125rem 0.5rem;
  white-space: nowrap;
}
.figures tbody th {
  position: sticky;
  left: 0;
  background: var(--card);
}
.figures thead th {
  z-index: 1;
}
.figure {
  display: block;
  text-decoration: none;
}
.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(22rem, 100%), 1fr));
  gap: 0.75rem;
  margin-top: 0.625rem;
}

.search {
  display: flex;
  max-width: 44rem;
  height: 3.25rem;
}
.search input {
  flex: 1;
  min-width: 0;
  padding: 0 1.5rem;
  border: 1px solid var(--outline);
  border-right: 0;
  border-radius: 2rem 0 0 2rem;
  background: var(--card);
  font-size: 1rem;
  outline-offset: -1px;
}
.search input::placeholder {
  color: var(--quiet);
}
.search button {
  padding: 0 1.5rem 0 1.25rem;
  border: 0;
  border-radius: 0 2rem 2rem 0;
  background: var(--primary);
  color: var(--inverse);
  font-size: 1.125rem;
}

.journey {
  display: flex;
  flex-wrap: wrap;
  row-gap: 1rem;
  margin: 0.5rem 0 1rem;
  padding: 0;
  list-style: none;
}
.journey li {
  position: relative;
  flex: 1 1 12rem;
  padding: 1.5rem 1rem 0 0;
}
.journey li::before {
  content: '';
  position: absolute;
  inset: 7px 0 auto 1rem;
  border-top: 2px dashed var(--line);
}
.journey li:has(+ .done)::before {
  border-top: 2px solid var(--accent);
}
.journey li:last-child::before {
  content: none;
}
.journey li::after {
  content: '';
  position: absolute;
  top: 0;
  left: 0;
  width: 0.75rem;
  height: 0.75rem;
  border: 2px solid var(--outline);
  border-radius: 50%;
}
.journey .done::after {
  border-color: var(--accent);
  background: var(--accent);
}
.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem 3rem;
  padding-top: 1rem;
  border-top: 1px solid var(--line);
  overflow-wrap: anywhere;
}
.facts dt {
  color: var(--quiet);
  font-size: 0.8125rem;
  font-weight: 700;
}
.branch {
  display: inline-flex;
  align-items: baseline;
  gap: 0.5rem;
}
.branch .icon {
  color: var(--quiet);
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 0.75rem;
  margin-bottom: 1rem;
  font-size: 0.875rem;
}
.filters .segments {
  margin-right: auto;
}
.filters select {
  width: 11rem;
}
.who {
  min-width: 10rem;
}
.change {
  min-width: 18rem;
  overflow-wrap: anywhere;
}
.signature {
  display: flex;
  gap: 0.5rem;
  width: fit-content;
  margin-top: 0.25rem;
  padding: 0.5rem 0.75rem;
  border-radius: 10px;
  background: var(--accent-soft);
}

.stack {
  display: grid;
  gap: 0.75rem;
  padding: 0;
  list-style: none;
}
.stack .tile {
  flex-wrap: wrap;
}
.stack .notice {
  margin-top: 0.75rem;
}
