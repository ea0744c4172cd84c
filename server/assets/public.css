* {
  box-sizing: border-box;
}
[hidden],
.hide-full .full {
  display: none !important;
}
html {
  scroll-padding-bottom: 96px;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
main,
footer,
.bar > div {
  max-width: 560px;
  margin: 0 auto;
  padding: 0 20px;
}
h1,
h2,
h3,
p {
  margin: 0;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.125rem;
}
h3 {
  margin-top: 20px;
  font-size: 1rem;
}
a,
summary,
.link {
  color: var(--actionInk);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
summary,
.link {
  display: inline-block;
  min-width: 44px;
  padding: 12px 0;
  font-size: 0.9375rem;
  white-space: nowrap;
}
summary {
  white-space: normal;
}
summary::-webkit-details-marker {
  display: none;
}
button,
input,
select {
  font-family: inherit;
  font-size: 1rem;
}
button,
fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
}
legend {
  max-width: 100%;
  padding: 0;
  font-weight: 600;
}
:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 2px;
}
svg {
  flex: none;
}
footer {
  padding: 20px 20px 104px;
  text-align: center;
}

.flags {
  display: block;
}
.icon {
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.soft {
  color: var(--inkSoft);
  font-size: 0.9375rem;
}
.typed {
  white-space: pre-line;
}
.row {
  display: flex;
  align-items: center;
  gap: 10px;
}
.row.top {
  align-items: flex-start;
}
.grow {
  flex: 1;
  min-width: 0;
}
.masthead {
  padding: 8px 0;
}
.facts > * {
  margin-top: 4px;
}
.spaced {
  margin-top: 16px;
}

.card,
.notice {
  margin-top: 12px;
  padding: 16px;
  border-radius: 24px;
  background: var(--card);
  box-shadow: 0 4px 12px rgba(99, 102, 241, 0.1);
}
.notice {
  border-radius: 16px;
  box-shadow: none;
  background: var(--actionWash);
  color: var(--actionInk);
}
.notice h2 {
  font-size: 1rem;
}
.notice.bad {
  background: var(--dangerWash);
  color: var(--dangerInk);
}
.card .icon {
  color: var(--action);
}
.shift {
  flex-wrap: wrap;
  row-gap: 4px;
}
.shift > .grow {
  flex-basis: 11em;
}
.card > .shift + .shift {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--wash);
}

.job {
  padding-bottom: 4px;
}
.job label {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 6px 0;
  border-top: 1px solid var(--wash);
  cursor: pointer;
}
.hours {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 2px 8px;
}
.job label:first-of-type {
  margin-top: 12px;
}
.job input,
.filter input {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--action);
}
.job :disabled ~ * {
  color: var(--inkFaint);
  cursor: default;
}
.filter {
  min-height: 44px;
  margin-bottom: -12px;
}
.tag,
.job .tag {
  padding: 3px 8px;
  border-radius: 99px;
  background: var(--wash);
  color: var(--inkSoft);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
.job .tag.plenty {
  background: var(--goodWash);
  color: var(--goodInk);
}
.job .tag.last {
  background: var(--cautionWash);
  color: var(--cautionInk);
}

.pair {
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
}
.pair > * {
  flex: 1 1 11em;
}
.field label {
  display: block;
  margin: 14px 0 4px;
  font-size: 0.875rem;
  font-weight: 600;
}
.field input,
.field select {
  width: 100%;
  height: 48px;
  padding: 0 12px;
  border: 1px solid var(--fieldBorder);
  border-radius: 12px;
  background: var(--field);
  color: inherit;
}
.field [aria-invalid] {
  border-color: var(--dangerInk);
  background: var(--dangerWash);
}
.fault {
  margin-top: 4px;
  color: var(--dangerInk);
  font-size: 0.875rem;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 52px;
  margin-top: 16px;
  padding: 8px 24px;
  border-radius: 16px;
  background: var(--action);
  color: var(--onSolid);
  font-weight: 600;
  text-align: center;
  cursor: pointer;
}
.button.quiet {
  background: var(--card);
  color: var(--actionInk);
  box-shadow: inset 0 0 0 1px var(--line);
}
.button.danger {
  background: var(--dangerInk);
}
.button:active,
[aria-busy] .button {
  opacity: 0.65;
}

.bar {
  position: fixed;
  right: 0;
  bottom: 0;
  left: 0;
  padding: 12px 0;
  border-top: 1px solid var(--line);
  background: var(--card);
}
.bar .button {
  width: auto;
  margin: 0;
}
.overlap {
  color: var(--cautionInk);
  font-size: 0.875rem;
}

.hero {
  margin-top: 32px;
  text-align: center;
}
.hero .icon {
  width: 72px;
  height: 72px;
  margin-bottom: 8px;
  padding: 18px;
  border-radius: 50%;
  background: var(--actionWash);
  color: var(--actionInk);
}
.hero.good .icon {
  background: var(--goodWash);
  color: var(--goodInk);
}
.hero p {
  margin-top: 6px;
}
.sticky {
  position: sticky;
  bottom: 12px;
}
