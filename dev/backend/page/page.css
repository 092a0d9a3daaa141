:root {
  color-scheme: light dark;
  --ground: light-dark(#f4f7f5, #0e1513);
  --card: light-dark(#fff, #18211e);
  --line: light-dark(#cbd5d0, #3a4843);
  --muted: light-dark(#4d5c56, #a5b5ae);
  --brand: light-dark(#047857, #5ee0ad);
}
body {
  max-width: 960px;
  margin: auto;
  padding: 24px 16px;
  background: var(--ground);
  font:
    16px/1.4 Inter,
    system-ui,
    sans-serif;
}
h1,
h2,
h3,
p,
dl,
dd {
  margin: 0;
  overflow-wrap: anywhere;
}
h1 {
  color: var(--brand);
}
h2 {
  font-size: 18px;
}
h3 {
  flex: 1 0 240px;
  align-self: center;
  font-size: 16px;
}
header p,
label,
dl:empty {
  color: var(--muted);
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}
section,
#accounts {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
section {
  flex: 1 1 360px;
  min-width: 0;
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 14px;
  background: var(--card);
}
.wide {
  flex-basis: 100%;
}
form,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
label {
  display: grid;
  flex: 1 1 120px;
  gap: 4px;
  font-size: 14px;
}
input,
select,
button {
  box-sizing: border-box;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--line);
  border-radius: 10px;
  font: inherit;
  font-size: 16px;
}
input,
select {
  width: 100%;
  min-width: 0;
  background: var(--card);
}
button {
  min-width: 112px;
  border-color: var(--brand);
  background: var(--brand);
  color: var(--card);
  font-weight: 600;
  cursor: pointer;
}
button.quiet {
  background: none;
  color: var(--brand);
}
button:active {
  opacity: 0.7;
}
dl {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 4px 16px;
}
dl:empty::before {
  content: attr(data-empty);
}
#codes dd,
#now {
  font-size: 22px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}
#codes dd {
  user-select: all;
}
#notice {
  min-height: 32px;
  margin-top: 8px;
  font-weight: 600;
}
