import { countOf } from '../measures/format';
import type { Entry } from './entries';

interface IdRegister {
  /** The row's external id, unless another device has it. */
  claim(entry: Entry, deviceId: string): string | undefined;
  notes(): string[];
}

/** Readings find their device by its external id, so no two devices may share one. */
export function idRegister(devices: { id: string; external_id: string | null }[]): IdRegister {
  const owners = new Map(devices.map((device) => [device.external_id?.toLowerCase(), device.id]));
  const refusedRows: number[] = [];
  return {
    claim({ external_id: externalId, row }: Entry, deviceId: string): string | undefined {
      if (!externalId) return undefined;
      const key = externalId.toLowerCase();
      if (!owners.has(key)) owners.set(key, deviceId);
      if (owners.get(key) === deviceId) return externalId;
      refusedRows.push(row);
    },
    notes: (): string[] =>
      refusedRows.length > 0
        ? [
            `The external id was left out of ${countOf(refusedRows.length, 'row')}, starting with row ${refusedRows[0]}, as another device has it.`,
          ]
        : [],
  };
}
