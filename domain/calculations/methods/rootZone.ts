import { uniq } from 'es-toolkit';

/** The centimetres of soil that each probe stands for: halfway to its neighbours, within the root zone. */
export function layerThicknesses(depthsCm: number[], rootDepthCm: number): number[] {
  const levels = uniq(depthsCm).sort((a, b) => a - b);
  const edges = levels.map((depth, index) =>
    index === 0 ? 0 : Math.min((levels[index - 1] + depth) / 2, rootDepthCm),
  );
  edges.push(rootDepthCm);
  return depthsCm.map((depth) => {
    const level = levels.indexOf(depth);
    return (edges[level + 1] - edges[level]) / depthsCm.filter((other) => other === depth).length;
  });
}
