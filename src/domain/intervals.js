/** Merges overlapping and adjacent `{ startMs, endMs }` intervals, sorted by start. */
export function mergeIntervals(intervals) {
  const sortedIntervals = [...intervals].sort((first, second) => first.startMs - second.startMs);
  const mergedIntervals = [];
  for (const { startMs, endMs } of sortedIntervals) {
    const previous = mergedIntervals[mergedIntervals.length - 1];
    if (previous && startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, endMs);
    } else {
      mergedIntervals.push({ startMs, endMs });
    }
  }
  return mergedIntervals;
}

/** Returns the parts of `intervals` that lie inside `bounds`. */
export function clipIntervals(intervals, bounds) {
  return intervals
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, bounds.startMs),
      endMs: Math.min(endMs, bounds.endMs),
    }))
    .filter(({ startMs, endMs }) => endMs > startMs);
}

/** Returns the parts of `interval` between the `timestamps` that lie inside it. */
export function splitInterval({ startMs, endMs }, timestamps) {
  const innerTimestamps = timestamps
    .filter((timestampMs) => timestampMs > startMs && timestampMs < endMs)
    .sort((first, second) => first - second);
  return [startMs, ...innerTimestamps].map((partStartMs, index) => ({
    startMs: partStartMs,
    endMs: innerTimestamps[index] ?? endMs,
  }));
}

export function sumDurationsMs(intervals) {
  return intervals.reduce((totalMs, { startMs, endMs }) => totalMs + endMs - startMs, 0);
}

/** Returns the parts of `intervals` that `removedIntervals` do not cover, merged and sorted. */
export function subtractIntervals(intervals, removedIntervals) {
  const mergedRemovals = mergeIntervals(removedIntervals);
  const gaps = [...mergedRemovals, { startMs: Infinity }].map((removal, index) => ({
    startMs: mergedRemovals[index - 1]?.endMs ?? -Infinity,
    endMs: removal.startMs,
  }));
  return mergeIntervals(intervals).flatMap((interval) => clipIntervals(gaps, interval));
}

/** Returns the shortest interval that contains all of `intervals`. */
export function getEnclosingInterval(intervals) {
  return {
    startMs: Math.min(...intervals.map(({ startMs }) => startMs)),
    endMs: Math.max(...intervals.map(({ endMs }) => endMs)),
  };
}

/** An interval includes its start and excludes its end. */
export function includesTimestamp({ startMs, endMs }, timestampMs) {
  return timestampMs >= startMs && timestampMs < endMs;
}
