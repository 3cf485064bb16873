import { palettes } from '../../../theme/palettes';
import { html } from '../../../utils/html';

// Paper is white whatever the app's theme is.
const colors = palettes.light;

export const STATEMENT_STYLES = html`<style>
  @page {
    margin: 36pt;
    @bottom-center {
      content: counter(page) '/' counter(pages);
      color: ${colors.textMuted};
      font: 8pt sans-serif;
    }
  }
  * {
    margin: 0;
    box-sizing: border-box;
  }
  body {
    color: ${colors.text};
    font:
      10pt/1.45 -apple-system,
      Roboto,
      sans-serif;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 18pt 22pt;
    border-radius: 12pt;
    background: ${colors.primary};
    color: ${colors.onHeroMuted};
  }
  h1 {
    color: ${colors.onHero};
    font-size: 21pt;
  }
  h2 {
    color: ${colors.primary};
    font-size: 13pt;
  }
  svg {
    flex: none;
    width: 62pt;
    height: 62pt;
    fill: ${colors.accent};
  }
  .outline {
    fill: none;
    stroke: ${colors.accent};
  }
  .brand {
    color: ${colors.accent};
    font-size: 12pt;
    font-weight: 700;
  }
  dl {
    display: flex;
    margin-top: 14pt;
  }
  dl div {
    flex: 1;
    padding: 0 8pt;
    border-inline-start: 2pt solid ${colors.accent};
  }
  dd {
    font-size: 11pt;
    font-weight: 700;
  }
  dt,
  small,
  th,
  aside {
    color: ${colors.textMuted};
    font-size: 8.5pt;
  }
  small {
    display: block;
    font-weight: 400;
  }
  table {
    width: 100%;
    border-spacing: 0;
  }
  tr,
  thead,
  aside {
    break-inside: avoid;
  }
  thead {
    break-after: avoid;
  }
  th,
  td {
    padding: 5pt 8pt;
    text-align: start;
  }
  th {
    background: ${colors.primaryTint};
  }
  td {
    border-bottom: 0.75pt solid ${colors.border};
  }
  td.title {
    padding: 16pt 0 5pt;
    border: 0;
  }
  dd,
  td.text {
    overflow-wrap: anywhere;
  }
  .date {
    width: 18%;
    white-space: nowrap;
  }
  .status {
    width: 20%;
  }
  .figure {
    width: 20%;
    text-align: end;
  }
  .count {
    width: 13%;
  }
  td.figure {
    font-weight: 700;
    font-variant-numeric: tabular-nums;
    white-space: nowrap;
  }
  .badge {
    display: inline-block;
    padding: 1pt 7pt;
    border-radius: 8pt;
    background: ${colors.primaryTint};
    color: ${colors.primary};
    font-size: 8pt;
    font-weight: 700;
  }
  .confirmed {
    background: ${colors.successTint};
    color: ${colors.success};
  }
  .unsynced {
    background: ${colors.warningTint};
    color: ${colors.warning};
  }
  aside {
    margin-top: 10pt;
    padding: 6pt 10pt;
    border: 0.75pt solid ${colors.border};
    border-radius: 8pt;
  }
  aside p {
    margin: 3pt 0;
  }
</style>`;
