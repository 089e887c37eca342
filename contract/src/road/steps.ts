export const TOW_STATUSES = ['new', 'assigned', 'arrived', 'done', 'cancelled'] as const;
export type TowStatus = (typeof TOW_STATUSES)[number];
export type TowMove = Exclude<TowStatus, 'new'>;

/** The way of a tow that nobody cancels. */
export const TOW_COURSE = ['new', 'assigned', 'arrived', 'done'] as const;

/** The truck has not come yet. A client has one such request at most, and may cancel it. */
export const AWAITED_STATUSES: readonly TowStatus[] = ['new', 'assigned'];
export const OPEN_STATUSES: readonly TowStatus[] = [...AWAITED_STATUSES, 'arrived'];

export const isAwaited = (status: TowStatus) => AWAITED_STATUSES.includes(status);
export const isOpen = (status: TowStatus) => OPEN_STATUSES.includes(status);

const NEXT = { new: 'assigned', assigned: 'arrived', arrived: 'done' } as const;
type TowAdvance = (typeof NEXT)[keyof typeof NEXT];

export function nextStatus(status: TowStatus): TowAdvance | null {
  return status === 'done' || status === 'cancelled' ? null : NEXT[status];
}

export function staffMayMove(from: TowStatus, to: TowMove): boolean {
  return to === 'cancelled' ? isOpen(from) : to === nextStatus(from);
}
