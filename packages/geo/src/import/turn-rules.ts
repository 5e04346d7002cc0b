import type { TurnRule } from '../pack/source.ts';
import type { Member, Tags } from './pbf.ts';

/** Reads a `restriction` relation, or gives the reason that routes do not obey it. */
export function readTurnRules(
  tags: Tags,
  members: readonly Member[],
  nodesOfWay: ReadonlyMap<number, readonly number[]>,
): TurnRule[] | string {
  const rule =
    tags['restriction:motorcar'] ?? tags['restriction:motor_vehicle'] ?? tags.restriction;
  const isPartTime = Boolean(tags.hour_on ?? tags.day_on);
  if (!rule || !/^(no|only)_/.test(rule) || isPartTime || /motorcar/.test(tags.except ?? '')) {
    return 'turn restrictions for some hours or vehicles only';
  }
  const via = members.find(({ role }) => role === 'via');
  if (via?.type !== 'node') return 'turn restrictions that span several junctions';

  const neighbours = (role: string): number[] =>
    members.flatMap((member) => {
      const nodes = (member.role === role && nodesOfWay.get(member.ref)) || [];
      if (nodes.at(-1) === via.ref) return nodes.slice(-2, -1);
      return nodes[0] === via.ref ? nodes.slice(1, 2) : [];
    });
  const [entries, to] = [neighbours('from'), neighbours('to')];
  if (entries.length === 0 || to.length === 0)
    return 'turn restrictions on roads that are left out';
  return entries.map((from) => ({ from, via: via.ref, to, isOnly: rule.startsWith('only_') }));
}
