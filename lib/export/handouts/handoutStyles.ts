import { html } from './markup';

export const HANDOUT_STYLES = html`<style>
  @page {
    margin: 14mm;
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    background: #fff;
    margin: 0;
    color: #0f1419;
    font:
      10pt/1.35 Inter,
      -apple-system,
      Roboto,
      'Segoe UI',
      Arial,
      sans-serif;
    overflow-wrap: break-word;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    padding-bottom: 4pt;
    border-bottom: 2pt solid #7c3aed;
  }
  h1 {
    margin: 10pt 0 2pt;
    font-size: 19pt;
    line-height: 1.15;
    letter-spacing: -0.3pt;
  }
  h2 {
    margin: 10pt 0 3pt;
    font-size: 11pt;
    break-after: avoid;
  }
  p {
    margin: 3pt 0;
  }
  table {
    width: 100%;
    margin-top: 8pt;
    border-collapse: collapse;
    font-variant-numeric: tabular-nums;
  }
  th,
  td {
    padding: 1.5pt 4pt;
    border-bottom: 0.5pt solid #e5e7eb;
    text-align: left;
  }
  th {
    border-bottom-color: #5b6472;
    color: #5b6472;
    font-size: 8.5pt;
    vertical-align: bottom;
  }
  thead {
    break-after: avoid;
  }
  tr,
  footer,
  .summary {
    break-inside: avoid;
  }
  footer {
    break-before: avoid;
    margin-top: 10pt;
    color: #5b6472;
    font-size: 7.5pt;
  }
  .brand {
    color: #6d28d9;
    font-size: 13pt;
    font-weight: 700;
  }
  .muted {
    color: #5b6472;
  }
  .small {
    font-size: 8.5pt;
  }
  .warning {
    color: #b91c1c;
    font-weight: 700;
  }
  .strong {
    font-weight: 700;
  }
  .note {
    margin: 8pt 0;
    padding: 7pt 10pt;
    border-radius: 6pt;
    background: #f3effe;
    white-space: pre-wrap;
  }
  .number {
    padding-left: 7pt;
    text-align: right;
    white-space: nowrap;
  }
  th.number {
    white-space: normal;
  }
  .subheading {
    font-weight: 400;
    white-space: nowrap;
  }
  .serving-column {
    width: 18%;
    padding-left: 10pt;
  }
  .category-table {
    break-inside: avoid;
  }
  .value-column {
    width: 16%;
    text-align: right;
  }
  .bar-column {
    width: 9%;
  }
  .columns {
    display: flex;
    margin: 8pt -4pt;
    break-inside: avoid;
  }
  .columns > * {
    flex: 1;
    margin: 0 4pt;
  }
  .tile {
    padding: 6pt 9pt;
    border-radius: 6pt;
    background: #f6f7fb;
  }
  .figure {
    font-size: 13pt;
    font-weight: 700;
  }
  .wide-gap > * + * {
    margin-left: 16pt;
  }
  .highlight {
    display: flex;
    justify-content: space-between;
    margin: 5pt 0 1pt;
  }
  .bar-grid {
    display: grid;
    grid-template-columns: repeat(4, 1fr);
    column-gap: 14pt;
  }
  .bar-grid > * {
    break-inside: avoid;
  }
  .notes {
    margin-top: 8pt;
  }
  .category {
    color: #0f1419;
    font-size: 11pt;
  }
  .track {
    height: 5pt;
    border-radius: 3pt;
    background: #e9ebf3;
  }
  .bar {
    height: 100%;
    border-radius: 3pt;
    background: #7c3aed;
  }
  .negative {
    background: #b91c1c;
  }
  .limited {
    background: #d97706;
  }
  .summary {
    display: flex;
    align-items: center;
    margin-top: 4pt;
  }
  .summary svg {
    flex: none;
    width: 235pt;
    margin-right: 12pt;
    font-size: 11px;
  }
</style>`;
