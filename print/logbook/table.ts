import { html, type Markup, type MarkupValue } from "../pages/markup";

export type TableColumn<Row> = {
  heading: string;
  /** "fixed" never wraps, "words" wraps between words, and "text" also inside them. */
  kind: "fixed" | "words" | "text" | "number" | "count";
  widthPercent?: number;
  /** Without it, the cells stay blank for handwriting. */
  renderCell?(row: Row, rowIndex: number): MarkupValue;
  total?: MarkupValue;
};

/** The totals are a body row, because a table footer would repeat on every printed page. */
export function renderTable<Row>(
  columns: TableColumn<Row>[],
  rows: Row[],
  className: string,
): Markup {
  const renderCells = (getValue: (column: TableColumn<Row>) => MarkupValue | undefined): Markup[] =>
    columns.map((column) => html`<td class="${column.kind}">${getValue(column) ?? ""}</td>`);
  const bodyRows = rows.map(
    (row, index) =>
      html`<tr>
        ${renderCells((column) => column.renderCell?.(row, index))}
      </tr>`,
  );

  return html`<table class="${className}">
    <thead>
      <tr>
        ${columns.map(renderHeading)}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
      <tr class="total">
        ${renderCells((column) => column.total)}
      </tr>
    </tbody>
  </table>`;
}

function renderHeading<Row>({ heading, kind, widthPercent }: TableColumn<Row>): Markup {
  const width = widthPercent === undefined ? "auto" : `${widthPercent}%`;
  return html`<th class="${kind}" style="width: ${width}"><span>${heading}</span></th>`;
}
