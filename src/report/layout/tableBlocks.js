import {CELL, TEXT_STYLES} from './metrics';
import {getTextHeight} from './textLines';

function getRowHeight(cells, columns, style) {
  const textHeights = cells.map((text, index) =>
    getTextHeight(text, style, columns[index].width - 2 * CELL.sidePadding),
  );
  return Math.max(...textHeights) + 2 * CELL.verticalPadding + CELL.ruleWidth;
}

/**
 * Adds a table as one block per page, each with the heading row. A column is
 * `{name, fraction}` of `tableWidth`, and a row is an array of strings.
 */
export function addTableBlocks(pageList, table, tableWidth) {
  const columns = table.columns.map(({name, fraction}) => ({
    name,
    width: Math.floor(fraction * tableWidth),
  }));
  const headingHeight = getRowHeight(
    columns.map(column => column.name),
    columns,
    TEXT_STYLES.overline,
  );
  let rows = [];
  let height = headingHeight;
  for (const cells of table.rows) {
    const rowHeight = getRowHeight(cells, columns, TEXT_STYLES.cell);
    if (height + rowHeight > pageList.getFreeHeight()) {
      if (rows.length > 0) {
        pageList.addBlock({table: {columns, rows}}, height);
      }
      pageList.startPage();
      rows = [];
      height = headingHeight;
    }
    rows.push({cells});
    height += rowHeight;
  }
  pageList.addBlock({table: {columns, rows}}, height);
}
