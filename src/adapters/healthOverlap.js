import { MINUTE_MS, SECOND_MS } from '../domain/dates';

// Consecutive samples of a sensor often overlap by a few seconds.
const OVERLAP_TOLERANCE_MS = 5 * SECOND_MS;
// Some recorders store a minute of activity as a sample of one second.
const MIN_DURATION_ACROSS_RECORDERS_MS = MINUTE_MS;

/**
 * Returns the subset of `samples` with the largest total `value` in which no two overlap, sorted by
 * start. A sample is `{ startMs, endMs, value, recorder: { key } }`.
 *
 * This is weighted interval scheduling, in O(n log n). A node's `total` is that of the best chain
 * that ends with its sample.
 */
export function selectNonOverlappingSamples(samples) {
  const nodes = samples.map(createNode).sort((first, second) => first.startMs - second.startMs);
  const takeEndedForOwnRecorder = createEndQueue(nodes, 'ownRecorderEndMs');
  const takeEndedForAnyRecorder = createEndQueue(nodes, 'anyRecorderEndMs');
  const bestNodeByRecorderKey = new Map();
  let bestNodeForAnyRecorder = null;

  for (const node of nodes) {
    for (const endedNode of takeEndedForOwnRecorder(node.startMs)) {
      const { key } = endedNode.sample.recorder;
      bestNodeByRecorderKey.set(key, selectBestNode(bestNodeByRecorderKey.get(key), endedNode));
    }
    for (const endedNode of takeEndedForAnyRecorder(node.startMs)) {
      bestNodeForAnyRecorder = selectBestNode(bestNodeForAnyRecorder, endedNode);
    }
    const bestOwnNode = bestNodeByRecorderKey.get(node.sample.recorder.key);
    node.previous = selectBestNode(bestOwnNode, bestNodeForAnyRecorder);
    node.total = node.sample.value + (node.previous?.total ?? 0);
  }

  const selectedSamples = [];
  for (let node = nodes.reduce(selectBestNode, null); node; node = node.previous) {
    selectedSamples.push(node.sample);
  }
  return selectedSamples.reverse();
}

/**
 * Returns how much of `sample.value` other recorders have measured in `countedSamples`. Each overlap
 * takes the larger of the two samples' shares by duration, because a whole-day record does not tell
 * when its activity took place.
 */
export function measureSharedValue(sample, countedSamples) {
  const sharedValue = countedSamples
    .filter(({ recorder }) => recorder.key !== sample.recorder.key)
    .reduce((total, countedSample) => total + measureOverlapValue(sample, countedSample), 0);
  return Math.min(sharedValue, sample.value);
}

function measureOverlapValue(first, second) {
  const overlapMs =
    Math.min(getPaddedEndMs(first), getPaddedEndMs(second)) -
    Math.max(first.startMs, second.startMs);
  if (overlapMs <= OVERLAP_TOLERANCE_MS) return 0;
  const getShare = (sample) =>
    (sample.value * overlapMs) / (getPaddedEndMs(sample) - sample.startMs);
  return Math.max(getShare(first), getShare(second));
}

function getPaddedEndMs({ startMs, endMs }) {
  return Math.max(endMs, startMs + MIN_DURATION_ACROSS_RECORDERS_MS);
}

/**
 * The two ends are the earliest start of a following sample, from the same recorder and from any.
 * Both are after `startMs`, so a duplicate always conflicts, however short it is.
 */
function createNode(sample) {
  const { startMs, endMs } = sample;
  const ownToleranceMs = Math.min(OVERLAP_TOLERANCE_MS, (endMs - startMs) / 2);
  return {
    sample,
    startMs,
    ownRecorderEndMs: Math.max(endMs - ownToleranceMs, startMs + 1),
    anyRecorderEndMs: getPaddedEndMs(sample) - OVERLAP_TOLERANCE_MS,
    previous: null,
    total: 0,
  };
}

/** Returns a function that yields each node once, when `timestampMs` reaches its `endName`. */
function createEndQueue(nodes, endName) {
  const sortedNodes = [...nodes].sort((first, second) => first[endName] - second[endName]);
  let nextIndex = 0;
  return function takeEndedNodes(timestampMs) {
    const firstIndex = nextIndex;
    while (nextIndex < sortedNodes.length && sortedNodes[nextIndex][endName] <= timestampMs) {
      nextIndex += 1;
    }
    return sortedNodes.slice(firstIndex, nextIndex);
  };
}

function selectBestNode(first, second) {
  if (!first || !second) return first ?? second;
  return second.total > first.total ? second : first;
}
