import { breakCycle } from './breakCycle';
import type { FaceNode } from './occlusionGraph';

/** Adds `node` to `sorted` after everything behind it, or returns the cycle that prevents that. */
function visitNode(
  node: FaceNode,
  sorted: Set<FaceNode>,
  path: FaceNode[],
): FaceNode[] | undefined {
  if (sorted.has(node)) {
    return undefined;
  }
  if (path.includes(node)) {
    return path.slice(path.indexOf(node));
  }
  path.push(node);
  for (const back of node.behind.keys()) {
    const cycle = visitNode(back, sorted, path);
    if (cycle) {
      return cycle;
    }
  }
  path.pop();
  sorted.add(node);
  return undefined;
}

/** A topological sort that breaks each cycle it meets, which may add nodes to the graph. */
export function sortBackToFront(nodes: readonly FaceNode[]): FaceNode[] {
  const sorted = new Set<FaceNode>();
  const queue = [...nodes];
  let index = 0;
  while (index < queue.length) {
    const cycle = visitNode(queue[index], sorted, []);
    if (cycle) {
      queue.push(...breakCycle(cycle));
    } else {
      index += 1;
    }
  }
  return [...sorted];
}
