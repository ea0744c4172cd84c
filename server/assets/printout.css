@page {
  margin: 15mm;
  @bottom-right {
    content: counter(page) ' of ' counter(pages);
    font:
      8.5pt system-ui,
      sans-serif;
    color: var(--inkSoft);
  }
}
@page poster {
  @bottom-right {
    content: '';
  }
}
body {
  margin: 0;
  font:
    10.5pt/1.35 system-ui,
    sans-serif;
  color: var(--ink);
  overflow-wrap: anywhere;
}
h1,
h2,
p,
dd {
  margin: 0;
}
h1 {
  font-size: 2.1em;
  line-height: 1.2;
}
h2 {
  margin-top: 1.3em;
  font-size: 1.35em;
  color: var(--actionInk);
}
h2,
thead,
.figures {
  break-inside: avoid;
  break-after: avoid;
}
.flags {
  display: block;
  /* Whole flags only. */
  width: round(down, 100%, 30px);
  margin: 0 auto 1em;
}
.soft {
  color: var(--inkSoft);
  font-weight: normal;
}
h2 .soft,
th .soft {
  margin-left: 0.4em;
  font-size: 10pt;
}
.intro,
.none {
  margin-top: 0.6em;
}
.none,
.note,
dt {
  color: var(--inkSoft);
}
.note,
.flag,
dt {
  font-size: 0.85em;
}
.flag {
  margin-left: 0.3em;
  white-space: nowrap;
}
.danger {
  color: var(--dangerInk);
}
.caution {
  color: var(--cautionInk);
}
.figures {
  display: flex;
  gap: 0.6em;
  margin: 0.6em 0 0;
}
.figures div {
  flex: 1;
  padding: 0.5em 0.8em;
  border: 1px solid var(--line);
  border-radius: 8px;
}
.figures dd {
  font-size: 1.15em;
  font-weight: bold;
}
.typed {
  white-space: pre-line;
}
table {
  width: 100%;
  margin-top: 0.6em;
  border-collapse: collapse;
  table-layout: fixed;
}
tr {
  break-inside: avoid;
}
th,
td {
  padding: 0.35em 0.6em 0.35em 0;
  border-bottom: 1px solid var(--line);
  text-align: left;
  vertical-align: top;
}
th[scope='col'] {
  border-color: var(--fieldBorder);
  font-size: 0.85em;
  color: var(--inkSoft);
}
th[scope='colgroup'] {
  padding-bottom: 0;
  border: 0;
  font-size: 1.1em;
}
col.box {
  width: 3.2em;
}
col.short {
  width: 9em;
}
col.medium {
  width: 11.5em;
}
col.amount {
  width: 7.8em;
}
th.amount,
td.amount {
  padding-right: 0;
  font-variant-numeric: tabular-nums;
  text-align: right;
}
.handwritten table + table {
  break-inside: avoid;
}
.handwritten td {
  padding-block: 0.6em;
}
.tick {
  display: inline-block;
  width: 1em;
  height: 1em;
  border: 1px solid var(--inkSoft);
  border-radius: 3px;
  line-height: 1;
  text-align: center;
  vertical-align: middle;
}

/* One sheet of Letter or A4. The QR code takes the room that the words leave. */
.poster {
  page: poster;
  height: 240mm;
  font-size: 20pt;
  text-align: center;
  text-wrap: balance;
}
.poster.wordy {
  font-size: 13pt;
}
.poster,
.poster main {
  display: flex;
  flex-direction: column;
}
.poster main,
.poster .qr {
  position: relative;
  flex: 1;
}
.poster h1 {
  margin: 0.15em 0;
}
.poster h2 {
  margin-top: 1em;
}
.poster .qr svg {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.poster .address {
  font-size: 12pt;
}
