@page {
  margin: 15mm;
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
h3,
p {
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
h3 {
  margin-top: 1em;
  font-size: 1.1em;
}
h2,
h3,
thead {
  break-after: avoid;
}
.flags {
  display: block;
  margin-bottom: 1em;
}
.soft {
  color: var(--inkSoft);
  font-weight: normal;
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
  padding: 0.45em 0.6em 0.45em 0;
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
col.narrow {
  width: 3.2em;
}
.box {
  display: inline-block;
  width: 1em;
  height: 1em;
  border: 1px solid var(--inkSoft);
  border-radius: 3px;
  line-height: 1;
  text-align: center;
  vertical-align: middle;
}

.poster {
  font-size: 17pt;
  text-align: center;
}
.poster h1 {
  margin: 0.15em 0;
}
.poster h2 {
  margin-top: 1em;
}
.poster .qr svg {
  width: 95mm;
  height: 95mm;
}
.poster .address {
  font-size: 12pt;
}
