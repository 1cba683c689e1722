import { overlaps, type Box } from '@/domain/layers/mercator';

/** Hands out room on the canvas, first come first served, so that no label covers a marker or another label. */
export class LabelSpace {
  private readonly taken: Box[] = [];

  reserve(box: Box): void {
    this.taken.push(box);
  }

  release(box: Box): void {
    this.taken.splice(this.taken.indexOf(box), 1);
  }

  /** Takes the first of these places that is free. */
  claim(places: Box[], suits: (place: Box) => boolean = () => true): Box | undefined {
    const free = places.find((place) => !this.taken.some((other) => overlaps(place, other)) && suits(place));
    if (free) this.reserve(free);
    return free;
  }
}
