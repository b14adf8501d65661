const NEAREST_MEMBER_COUNT = 50;

export interface SquadViewer {
  id: string;
  userId: string;
  distanceM: number;
  pinnedMemberIds: string[];
  /** Runners whom the viewer has blocked, or who have blocked the viewer. */
  hiddenMemberIds: string[];
}

function getExcludedIds({ id, hiddenMemberIds }: SquadViewer): Set<string> {
  return new Set([id, ...hiddenMemberIds]);
}

/** A race's members in order, so that a viewer's selection costs O(log n) instead of O(n). */
export class SquadRoster {
  private readonly memberIdSet: Set<string>;

  /** The arrays are parallel, and sorted by ascending distance. */
  constructor(
    private readonly memberIds: string[],
    private readonly distancesM: number[],
  ) {
    this.memberIdSet = new Set(memberIds);
  }

  get size(): number {
    return this.memberIds.length;
  }

  countOthers(viewer: SquadViewer): number {
    return this.size - [...getExcludedIds(viewer)].filter((id) => this.memberIdSet.has(id)).length;
  }

  /** The nearest members and the pinned members, without the viewer and hidden members. */
  selectVisibleIds(viewer: SquadViewer): string[] {
    const excludedIds = getExcludedIds(viewer);
    const pinnedIds = viewer.pinnedMemberIds.filter((id) => !excludedIds.has(id));
    return [...new Set([...this.selectNearestIds(viewer.distanceM, excludedIds), ...pinnedIds])];
  }

  private selectNearestIds(distanceM: number, excludedIds: Set<string>): string[] {
    const getGapM = (index: number): number =>
      Math.abs((this.distancesM[index] ?? Infinity) - distanceM);
    const nearestIds: string[] = [];
    let aheadIndex = this.findFirstIndexFrom(distanceM);
    let behindIndex = aheadIndex - 1;
    while (nearestIds.length < NEAREST_MEMBER_COUNT) {
      const isAheadNearer = getGapM(aheadIndex) <= getGapM(behindIndex);
      const id = this.memberIds[isAheadNearer ? aheadIndex++ : behindIndex--];
      if (!id) break;
      if (!excludedIds.has(id)) nearestIds.push(id);
    }
    return nearestIds;
  }

  private findFirstIndexFrom(distanceM: number): number {
    let lowIndex = 0;
    let highIndex = this.size;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      if ((this.distancesM[middleIndex] ?? Infinity) < distanceM) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return lowIndex;
  }
}
