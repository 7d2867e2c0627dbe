const MARKER_PREFIX = 'active/';
const MARKER_DIGIT_COUNT = 15;

/** The parts of a key of the form `<datasetId>/<generation>/<partition>`. */
interface PartitionKey {
  datasetId: string;
  /** Starts at 0 and rises when a corrupt value occupies the partition's previous key. */
  generation: number;
  partition: string;
}

export function formatPartitionKey({ datasetId, generation, partition }: PartitionKey): string {
  return `${datasetId}/${generation}/${partition}`;
}

export function parsePartitionKey(key: string): PartitionKey {
  const idEnd = key.indexOf('/');
  const generationEnd = key.indexOf('/', idEnd + 1);
  return {
    datasetId: key.slice(0, idEnd),
    generation: Number(key.slice(idEnd + 1, generationEnd)),
    partition: key.slice(generationEnd + 1),
  };
}

/** A marker, `active/<sequence>/<datasetId>`, records that a dataset became the one to open. */
export function isMarkerKey(key: string): boolean {
  return key.startsWith(MARKER_PREFIX);
}

export function isDatasetKey(key: string, datasetId: string): boolean {
  return key.startsWith(`${datasetId}/`);
}

function listMarkersNewestFirst(keys: readonly string[]) {
  return keys
    .filter(isMarkerKey)
    .map(key => key.split('/'))
    .map(([, sequence, datasetId = '']) => ({ sequence: Number(sequence) || 0, datasetId }))
    .sort((first, second) => second.sequence - first.sequence);
}

/**
 * Returns a marker with a higher sequence than any in `keys`. The sequence is at least `timeMs`, so
 * it also exceeds those of earlier launches when the keys could not be listed.
 */
export function createMarkerEntry(
  datasetId: string,
  keys: readonly string[],
  timeMs: number,
): Record<string, string> {
  const sequence = Math.max(timeMs, (listMarkersNewestFirst(keys)[0]?.sequence ?? 0) + 1);
  const sequenceText = String(sequence).padStart(MARKER_DIGIT_COUNT, '0');
  return { [`${MARKER_PREFIX}${sequenceText}/${datasetId}`]: 'true' };
}

export function findActiveDatasetId(keys: readonly string[]): string | undefined {
  return listMarkersNewestFirst(keys)[0]?.datasetId;
}

/** Returns the most recently active dataset first and the datasets without a marker last. */
export function listDatasetIds(keys: readonly string[]): string[] {
  const markedIds = listMarkersNewestFirst(keys).map(marker => marker.datasetId);
  const storedIds = keys
    .filter(key => !isMarkerKey(key))
    .map(key => parsePartitionKey(key).datasetId);
  return [...new Set([...markedIds, ...storedIds])];
}
