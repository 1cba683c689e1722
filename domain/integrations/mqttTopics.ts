/** Stands in a source's topic for the level that names the device. */
export const ID_LEVEL = '{id}';

/** Why a source cannot subscribe to this topic, if it cannot. */
export function topicFault(pattern: string): string | undefined {
  const levels = pattern.split('/');
  if (levels.some((level) => /[+#{}]/.test(level) && !['+', '#', ID_LEVEL].includes(level)))
    return `Write +, # or ${ID_LEVEL} alone between two slashes`;
  if (levels.slice(0, -1).includes('#')) return 'Write # only at the end';
  return levels.indexOf(ID_LEVEL) === levels.lastIndexOf(ID_LEVEL) ? undefined : `Write ${ID_LEVEL} only once`;
}

/** The pattern as a broker knows it. */
export function topicFilter(pattern: string): string {
  return pattern.replace(ID_LEVEL, '+');
}

/** The device that a topic names, and the levels after its name. Undefined if the topic does not fit the pattern. */
export function deviceInTopic(pattern: string, topic: string): { id: string; rest: string[] } | undefined {
  // A shared subscription's prefix is no part of the topics that it brings.
  const wanted = pattern.replace(/^\$share\/[^/]+\//, '').split('/');
  const levels = topic.split('/');
  const fits = wanted.every((level, index) => ['+', '#', ID_LEVEL, levels[index]].includes(level));
  const at = wanted.indexOf(ID_LEVEL);
  return fits && levels[at] ? { id: levels[at], rest: levels.slice(at + 1) } : undefined;
}

/** What firmware and bridges publish beside their readings. A broker sends a dead device's will, which is no sign of life. */
const NOT_READINGS = [
  /^\$SYS\//,
  /^homeassistant\/.*\/config$/,
  /^(tasmota\/discovery|esphome\/discover|zigbee2mqtt\/bridge)(\/|$)/,
  /(^|\/)cmnd\//,
  /\/(LWT|INFO\d|STATUS[1-79]?)$/,
  /\/(availability|online|announce|debug|set|get|command)$/,
];
const PRESENCE = /^(online|offline)?$/i;

export function mayHoldReadings(topic: string, text: string): boolean {
  return !PRESENCE.test(text) && !NOT_READINGS.some((pattern) => pattern.test(topic));
}
