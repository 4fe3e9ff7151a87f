import type { CheckGroups, CheckLine } from '@storelog/domain/statuses';

export type CheckItem =
  | { kind: 'title'; key: string; title: string; count: number }
  | { kind: 'line'; key: string; line: CheckLine }
  | { kind: 'round'; key: string; checkTime: string; unitNames: string[] };

function lineItems(lines: CheckLine[]): CheckItem[] {
  return lines.map((line) => ({ kind: 'line', key: line.slot.id, line }));
}

function roundItems(lines: CheckLine[]): CheckItem[] {
  return [...new Set(lines.map(({ slot }) => slot.checkTime))].map((checkTime) => ({
    kind: 'round',
    key: checkTime,
    checkTime,
    unitNames: lines.filter(({ slot }) => slot.checkTime === checkTime).map(({ slot }) => slot.unitName),
  }));
}

function group(title: string, lines: CheckLine[], toItems: (lines: CheckLine[]) => CheckItem[]): CheckItem[] {
  return lines.length === 0 ? [] : [{ kind: 'title', key: title, title, count: lines.length }, ...toItems(lines)];
}

/** The latest round first, with its units still in their usual order. */
function latestFirst(lines: CheckLine[]): CheckLine[] {
  return [...lines].sort((a, b) => b.slot.dueAt - a.slot.dueAt);
}

export function dueItems(groups: CheckGroups): CheckItem[] {
  return lineItems(groups.due);
}

export function restItems(groups: CheckGroups): CheckItem[] {
  return [
    ...group('Later today', groups.later, roundItems),
    ...group('Missed', latestFirst(groups.missed), lineItems),
    ...group('Done', latestFirst(groups.done), lineItems),
  ];
}
