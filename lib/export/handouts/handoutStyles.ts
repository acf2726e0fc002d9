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
    margin: 0;
    color: #0f1419;
    font:
      9pt/1.35 Inter,
      -apple-system,
      Roboto,
      'Segoe UI',
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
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
    font-size: 8pt;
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
    font-size: 8pt;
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
    text-align: right;
    white-space: nowrap;
  }
  .value-column {
    width: 16%;
    text-align: right;
  }
  .bar-column {
    width: 20%;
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
  .slot-A {
    color: #6d28d9;
  }
  .slot-B {
    color: #0e7490;
  }
</style>`;
