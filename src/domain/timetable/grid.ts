/** The geometry of the weekly grid, in minutes and in fractions of a day's width. */
import type { Settings, Weekday } from '../../types/document';
import { weekOrder } from './dates';
import type { Times } from './timeText';

export interface Block<Item> {
  item: Item;
  top: number;
  bottom: number;
  lane: number;
  span: number;
  lanes: number;
}

/** More blocks than this side by side could be neither read nor tapped. */
const MAX_LANES = 12;

export const visibleDays = (
  meetings: readonly { weekday: Weekday }[],
  weekStart: Settings['weekStart'],
): Weekday[] =>
  weekOrder(weekStart).filter((day) => day <= 5 || meetings.some(({ weekday }) => weekday === day));

/** 07:00 to 22:00, stretched by whole hours to hold every meeting. */
export const visibleHours = (meetings: readonly Times[]): Times =>
  meetings.reduce(
    (range, { startMinutes, endMinutes }) => ({
      startMinutes: Math.min(range.startMinutes, Math.floor(startMinutes / 60) * 60),
      endMinutes: Math.max(range.endMinutes, Math.ceil(endMinutes / 60) * 60),
    }),
    { startMinutes: 7 * 60, endMinutes: 22 * 60 },
  );

/** Binary search: a lane's blocks are in order and apart. */
function isFree<Item>(lane: readonly Block<Item>[], { top, bottom }: Block<Item>): boolean {
  let [low, high] = [0, lane.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((lane[middle]?.bottom ?? 0) <= top) low = middle + 1;
    else high = middle;
  }
  return (lane[low]?.top ?? Infinity) >= bottom;
}

function widen<Item>(lanes: readonly Block<Item>[][]): void {
  for (const block of lanes.flat()) {
    const blocked = lanes.findIndex((lane, index) => index > block.lane && !isFree(lane, block));
    block.lanes = lanes.length;
    block.span = (blocked < 0 ? lanes.length : blocked) - block.lane;
  }
}

/**
 * Places one day's meetings side by side. Each connected group shares out the width by itself, so
 * a clash in the morning leaves the afternoon wide. The minimum height is applied first, so short
 * blocks never cover each other. A meeting that finds no free lane is left out.
 */
export function layOutDay<Item extends Times>(
  items: readonly Item[],
  minMinutes: number,
  dayEnd: number,
): Block<Item>[] {
  const blocks = items
    .map((item): Block<Item> => {
      const top = Math.min(item.startMinutes, dayEnd - minMinutes);
      return {
        item,
        top,
        bottom: Math.max(item.endMinutes, top + minMinutes),
        lane: 0,
        span: 1,
        lanes: 1,
      };
    })
    .sort((a, b) => a.top - b.top || b.bottom - a.bottom);

  let lanes: Block<Item>[][] = [];
  let groupBottom = 0;
  const placed: Block<Item>[] = [];
  for (const block of blocks) {
    if (block.top >= groupBottom) {
      widen(lanes);
      lanes = [];
    }
    const free = lanes.findIndex((lane) => isFree(lane, block));
    block.lane = free < 0 ? lanes.length : free;
    if (block.lane === MAX_LANES) continue;
    (lanes[block.lane] ??= []).push(block);
    placed.push(block);
    groupBottom = Math.max(groupBottom, block.bottom);
  }
  widen(lanes);
  return placed;
}
