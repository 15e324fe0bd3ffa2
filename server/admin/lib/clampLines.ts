/** Returns the styles that cut text off with an ellipsis after `lineCount` lines. */
export function clampLines(lineCount: number) {
  return {
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
    WebkitLineClamp: lineCount,
    overflow: 'hidden',
    overflowWrap: 'anywhere',
  } as const;
}
