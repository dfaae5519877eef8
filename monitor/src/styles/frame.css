.bar {
  --gutter: max(1.5rem, (100% - 80rem) / 2);
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 1.5rem;
  padding: 0.5rem var(--gutter);
  background: var(--primary);
  color: var(--inverse);
}
.bar nav {
  display: flex;
  flex: 1 1 auto;
  flex-wrap: wrap;
  gap: 0.25rem;
}
.bar :is(a, button) {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-height: 2.75rem;
  padding: 0 0.875rem;
  border: 0;
  border-radius: 10px;
  background: none;
  color: inherit;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
  outline-color: var(--inverse);
}
.bar :is(a, button):hover {
  background: #00000026;
}
.bar a[aria-current] {
  background: var(--card);
  color: var(--accent);
}
.brand {
  display: flex;
  align-items: center;
  font-size: 1rem;
  font-weight: 700;
}
.brand img {
  width: 3.5rem;
  margin: -0.5rem -0.25rem -0.5rem -0.875rem;
}
.user {
  margin-right: -1rem;
}

.pages {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1rem;
  max-width: 83rem;
  margin: auto;
  padding: 1rem 1.5rem 3rem;
}
.scope {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem 1.5rem;
}
.scope .field {
  flex-direction: row;
  align-items: center;
  gap: 0.625rem;
  min-width: 0;
}
.scope select {
  min-width: 0;
  max-width: 22rem;
}
.scope label {
  flex: none;
}
.page-head {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 0.5rem 1rem;
}
.page-head > div {
  min-width: 0;
}
.back {
  display: inline-flex;
  align-items: center;
  gap: 0.375rem;
  min-height: 1.75rem;
  font-weight: 700;
  text-decoration: none;
}

.gate,
.gate form {
  display: grid;
  gap: 1rem;
}
.gate {
  max-width: 28rem;
  margin: 12vh auto 2rem;
  padding: 0 1.5rem;
}
.gate > :is(h1, p, small) {
  text-align: center;
}
.gate h1 {
  font-size: 2.5rem;
}
.gate form {
  margin-top: 1rem;
}
.gate label {
  font-size: 1.125rem;
}
.gate :is(input, .button) {
  min-height: 3.25rem;
  font-size: 1rem;
}
