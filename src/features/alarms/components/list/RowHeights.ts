const USUAL_HEIGHT = 98;

/**
 * Where each row lies, so that the list can jump to one that it has never
 * drawn. Rows differ in height, and one not yet measured counts as usual.
 */
export class RowHeights<Row extends object> {
  header = 0;
  window = 0;
  private measured = new WeakMap<Row, number>();

  /** Returns whether this is news. A screen hidden behind another measures 0. */
  measure(row: Row, height: number): boolean {
    if (height === 0 || height === this.measured.get(row)) return false;
    this.measured.set(row, height);
    return true;
  }

  layout(
    rows: Row[],
    index: number,
  ): { index: number; offset: number; length: number } {
    const offset = rows
      .slice(0, index)
      .reduce((sum, row) => sum + this.heightOf(row), this.header);
    return { index, offset, length: this.heightOf(rows[index]) };
  }

  /** The scroll offset that puts this row in the middle of the window. */
  centring(rows: Row[], index: number): number {
    const { offset, length } = this.layout(rows, index);
    return Math.max(0, offset + (length - this.window) / 2);
  }

  private heightOf(row: Row | undefined): number {
    return (row && this.measured.get(row)) ?? USUAL_HEIGHT;
  }
}
