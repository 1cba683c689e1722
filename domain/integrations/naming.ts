/** A webhook or an MQTT source that was given no name goes by its host. */
export function nameOrHost({ name, url }: { name: string; url: string }): string {
  return name || new URL(url).host.slice(0, 120);
}
