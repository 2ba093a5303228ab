/** The geometry of the weekly grid, in minutes and in fractions of a day's width. */
import { firstIndexWhere } from '../values/lists';
import type { Times } from './timeText';

export interface Block<Item> {
  item: Item;
  top: number;
  bottom: number;
  lane: number;
  span: number;
  lanes: number;
}

/** More blocks than these, side by side or in one day, could be neither read nor tapped. */
const MAX_LANES = 12;
const MAX_BLOCKS = 60;

const stretchedOver = (meetings: readonly Times[], hours: Times): Times =>
  meetings.reduce(
    (range, { startMinutes, endMinutes }) => ({
      startMinutes: Math.min(range.startMinutes, Math.floor(startMinutes / 60) * 60),
      endMinutes: Math.max(range.endMinutes, Math.ceil(endMinutes / 60) * 60),
    }),
    hours,
  );

/** 07:00 to 22:00, stretched by whole hours to hold every meeting. */
export const visibleHours = (meetings: readonly Times[]): Times =>
  stretchedOver(meetings, { startMinutes: 7 * 60, endMinutes: 22 * 60 });

/** The whole hours from the first meeting to the last, or a usual day where there is none. */
export const busyHours = (meetings: readonly Times[]): Times =>
  meetings.length > 0
    ? stretchedOver(meetings, { startMinutes: Infinity, endMinutes: 0 })
    : { startMinutes: 8 * 60, endMinutes: 18 * 60 };

/** A lane's blocks are in order and apart. */
function isFree<Item>(lane: readonly Block<Item>[], { top, bottom }: Block<Item>): boolean {
  const next = lane[firstIndexWhere(lane, (block) => block.bottom > top)];
  return (next?.top ?? Infinity) >= bottom;
}

function widen<Item>(lanes: readonly Block<Item>[][]): void {
  for (const block of lanes.flat()) {
    const blocked = lanes.findIndex((lane, index) => index > block.lane && !isFree(lane, block));
    block.lanes = lanes.length;
    block.span = (blocked < 0 ? lanes.length : blocked) - block.lane;
  }
}

/** A short block grows into free time, below it first, so that it has space for its code. */
function lengthen<Item extends Times>(
  blocks: readonly Block<Item>[],
  minMinutes: number,
  range: Times,
): void {
  for (const block of blocks.filter(({ top, bottom }) => bottom - top < minMinutes)) {
    const { startMinutes, endMinutes } = block.item;
    const below = blocks
      .filter(({ item }) => item.startMinutes >= endMinutes)
      .map(({ top }) => top);
    const above = blocks
      .filter(({ item }) => item.endMinutes <= startMinutes)
      .map(({ bottom }) => bottom);
    block.bottom = Math.min(startMinutes + minMinutes, range.endMinutes, ...below);
    block.top = Math.max(block.bottom - minMinutes, range.startMinutes, ...above);
  }
}

/**
 * Places one day's meetings, side by side only where their times overlap. Each connected group
 * shares out the width by itself, so a clash in the morning leaves the afternoon wide. A meeting
 * that finds no space is left out.
 */
export function layOutDay<Item extends Times>(
  items: readonly Item[],
  minMinutes: number,
  range: Times,
): Block<Item>[] {
  const blocks = items
    .map((item) => ({
      item,
      top: item.startMinutes,
      bottom: item.endMinutes,
      lane: 0,
      span: 1,
      lanes: 1,
    }))
    .sort((a, b) => a.top - b.top || b.bottom - a.bottom);

  let lanes: Block<Item>[][] = [];
  let groupBottom = 0;
  const placed: Block<Item>[] = [];
  for (const block of blocks) {
    if (placed.length === MAX_BLOCKS) break;
    if (block.top >= groupBottom) {
      widen(lanes);
      lanes = [];
    }
    const free = lanes.findIndex((lane) => isFree(lane, block));
    block.lane = free < 0 ? lanes.length : free;
    if (block.lane === MAX_LANES) continue;
    lanes[block.lane] = [...(lanes[block.lane] ?? []), block];
    placed.push(block);
    groupBottom = Math.max(groupBottom, block.bottom);
  }
  widen(lanes);
  lengthen(placed, minMinutes, range);
  return placed;
}

/** Days are equally wide, unless that would leave a lane narrower than `laneWidth` while others have width to spare. */
export function shareWidth(
  laneCounts: readonly number[],
  total: number,
  laneWidth: number,
): number[] {
  const needs = laneCounts.map((count) => count * laneWidth);
  const allNeeds = needs.reduce((sum, need) => sum + need, 0);
  if (allNeeds >= total) return needs.map((need) => (need * total) / allNeeds);
  let [widthLeft, daysLeft] = [total, needs.length];
  for (const need of [...needs].sort((a, b) => b - a)) {
    if (need <= widthLeft / daysLeft) break;
    widthLeft -= need;
    daysLeft -= 1;
  }
  return needs.map((need) => Math.max(need, widthLeft / daysLeft));
}

/** Shortens a block to its longest stretch that no cover hides, if it has one. */
function uncovered<Item>(block: Block<Item>, covers: readonly Block<Item>[]): Block<Item> {
  const stretches = covers.reduce(
    (parts, cover) =>
      parts
        .flatMap((part) => [
          { ...part, bottom: Math.min(part.bottom, cover.top) },
          { ...part, top: Math.max(part.top, cover.bottom) },
        ])
        .filter(({ top, bottom }) => top < bottom),
    [block],
  );
  return stretches.sort((a, b) => b.bottom - b.top - (a.bottom - a.top))[0] ?? block;
}

/** A day's blocks from back to front. A class that isn't held takes no width from one that is. */
export function layOutHeldInFront<Item extends Times & { isHeld: boolean }>(
  items: readonly Item[],
  minMinutes: number,
  range: Times,
): Block<Item>[] {
  const layOut = (isHeld: boolean): Block<Item>[] =>
    layOutDay(
      items.filter((item) => item.isHeld === isHeld),
      minMinutes,
      range,
    );
  const held = layOut(true);
  const behind = layOut(false).slice(0, MAX_BLOCKS - held.length);
  return [...behind.map((block) => uncovered(block, held)), ...held];
}
