import type { SquadMember } from './socket/schemas.js';
import type { MemberRow, ViewerSettings } from './squad-members.js';

const NEAREST_MEMBER_COUNT = 50;

function getGapM(viewer: MemberRow, member: MemberRow | undefined): number {
  return member ? Math.abs(member.distanceM - viewer.distanceM) : Infinity;
}

/** A race's members, indexed so that a viewer's selection costs O(log n) instead of O(n). */
export class SquadRoster {
  private readonly membersById: Map<string, MemberRow>;
  private readonly membersByUserId: Map<string, MemberRow>;

  /** `members` must be sorted by ascending `distanceM`. */
  constructor(private readonly members: MemberRow[]) {
    this.membersById = new Map(members.map((member) => [member.id, member]));
    this.membersByUserId = new Map(members.map((member) => [member.userId, member]));
  }

  get size(): number {
    return this.members.length;
  }

  findByUserId(userId: string): MemberRow | undefined {
    return this.membersByUserId.get(userId);
  }

  countOthers(viewer: MemberRow, { hiddenUserIds }: ViewerSettings): number {
    const excludedUserIds = [...new Set([viewer.userId, ...hiddenUserIds])];
    return this.size - excludedUserIds.filter((userId) => this.membersByUserId.has(userId)).length;
  }

  /** The nearest members and the pinned members, without the viewer and hidden users. */
  selectVisible(viewer: MemberRow, settings: ViewerSettings): MemberRow[] {
    const excludedUserIds = new Set([viewer.userId, ...settings.hiddenUserIds]);
    const pinnedMembers = settings.pinnedMemberIds
      .flatMap((id) => this.membersById.get(id) ?? [])
      .filter((member) => !excludedUserIds.has(member.userId));
    return [...new Set([...this.selectNearest(viewer, excludedUserIds), ...pinnedMembers])];
  }

  private selectNearest(viewer: MemberRow, excludedUserIds: Set<string>): MemberRow[] {
    const { members } = this;
    const nearestMembers: MemberRow[] = [];
    let aheadIndex = this.findFirstIndexFrom(viewer.distanceM);
    let behindIndex = aheadIndex - 1;
    while (nearestMembers.length < NEAREST_MEMBER_COUNT) {
      const isAheadNearer =
        getGapM(viewer, members[aheadIndex]) <= getGapM(viewer, members[behindIndex]);
      const member = isAheadNearer ? members[aheadIndex++] : members[behindIndex--];
      if (!member) break;
      if (!excludedUserIds.has(member.userId)) nearestMembers.push(member);
    }
    return nearestMembers;
  }

  private findFirstIndexFrom(distanceM: number): number {
    let lowIndex = 0;
    let highIndex = this.members.length;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      if ((this.members[middleIndex]?.distanceM ?? Infinity) < distanceM)
        lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return lowIndex;
  }
}

/** What a viewer may know of each member, leader first. */
export function toSquadMembers(
  members: MemberRow[],
  viewer: MemberRow,
  { pinnedMemberIds }: ViewerSettings,
): SquadMember[] {
  return members
    .map(({ id, displayName, distanceM, lat, lon, isOffCourse, receivedAtMs }) => ({
      id,
      displayName,
      distanceM,
      gapM: Math.round(distanceM - viewer.distanceM),
      location: lat === null || lon === null || isOffCourse ? null : { lat, lon },
      receivedAtMs,
      isPinned: pinnedMemberIds.includes(id),
    }))
    .sort((first, second) => second.distanceM - first.distanceM);
}
