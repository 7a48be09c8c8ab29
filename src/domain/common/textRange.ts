/** UTF-16 offsets; `endIndex` is exclusive. */
export interface TextRange {
  startIndex: number;
  endIndex: number;
}

export interface TextSpan extends TextRange {
  text: string;
}

export function shiftRange<Range extends TextRange>(range: Range, offset: number): Range {
  return { ...range, startIndex: range.startIndex + offset, endIndex: range.endIndex + offset };
}

export function doRangesOverlap(first: TextRange, second: TextRange): boolean {
  return first.startIndex < second.endIndex && second.startIndex < first.endIndex;
}
