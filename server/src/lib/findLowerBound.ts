/** Returns the index of the first element that is not less than `value`, or the length. */
export function findLowerBound<Value extends number | string>(
  sortedValues: ArrayLike<Value>,
  value: Value,
): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedValues[middle] < value) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
