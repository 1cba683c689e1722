import { partition } from 'es-toolkit';

import { encloses, overlaps, type Box } from '@/domain/layers/mercator';

/** Hands out room on the canvas, first come first served, so that no label covers a marker or another label. */
export class LabelSpace {
  private readonly taken: Box[] = [];
  private readonly inSight: Box | undefined;

  constructor(inSight?: Box) {
    this.inSight = inSight;
  }

  readonly isInSight = (box: Box): boolean => !this.inSight || encloses(this.inSight, box);

  reserve(box: Box): void {
    this.taken.push(box);
  }

  release(box: Box): void {
    this.taken.splice(this.taken.indexOf(box), 1);
  }

  /** Takes the first of these places that is free, and one that is wholly in sight before any that is not. */
  claim(places: Box[], suits: (place: Box) => boolean = () => true): Box | undefined {
    const free = partition(places, this.isInSight)
      .flat()
      .find((place) => !this.taken.some((other) => overlaps(place, other)) && suits(place));
    if (free) this.reserve(free);
    return free;
  }
}
