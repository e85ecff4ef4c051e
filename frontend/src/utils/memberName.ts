export interface MemberReference {
  userId: string;
  /** Null for a deleted member. */
  displayName: string | null;
}

/** Returns the name for a title or a row. The server sends no profile for a member who deleted their account. */
export function getDisplayName(member: Pick<MemberReference, 'displayName'> | null): string {
  return member?.displayName ?? 'Deleted member';
}

/** Returns the name for use inside a sentence. */
export function getMemberName({ displayName }: Pick<MemberReference, 'displayName'>): string {
  return displayName ?? 'this member';
}
