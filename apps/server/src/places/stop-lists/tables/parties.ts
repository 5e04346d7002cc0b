import type { ColumnRole, StopTable } from '@hantar/core';
import { partyNamed } from '../words/labels.ts';

const PLACE_ROLES: ColumnRole[] = ['address', 'block', 'floor', 'unit', 'postalCode', 'building'];

/** Tells the buyer's columns from the recipient's. Nothing of a buyer's address is used. */
export function withParties<Column extends StopTable['columns'][number]>(
  columns: Column[],
): Column[] {
  const partiesOf = (role: ColumnRole): Set<string | undefined> =>
    new Set(
      columns.filter((column) => column.role === role).map(({ heading }) => partyNamed(heading)),
    );
  const parties = {
    name: partiesOf('name'),
    phone: partiesOf('phone'),
    address: partiesOf('address'),
  };
  // A shop labels all of both addresses, so its unlabelled "Location" is neither's.
  const isShop = ['buyer', 'recipient'].every((party) => partiesOf('postalCode').has(party));
  // Elsewhere, a phone or a unit that names no party goes with the name or the address before it.
  const followsBuyer = { name: false, address: false };

  function roleOf({ role, heading }: Column): ColumnRole {
    const lead = PLACE_ROLES.includes(role) ? 'address' : 'name';
    if (lead === 'name' && role !== 'name' && role !== 'phone') return role;
    const party = partyNamed(heading);
    const continues = role !== lead || /[2-9]/.test(heading);
    const isOutranked = continues ? followsBuyer[lead] : parties[lead].has('recipient');
    const isBuyers = party ? party === 'buyer' && parties[lead].size > 1 : isShop || isOutranked;
    if (role === lead) followsBuyer[lead] = isBuyers;

    if (role === 'phone') {
      return isBuyers || (party !== 'recipient' && parties.phone.has('recipient'))
        ? 'buyerPhone'
        : role;
    }
    if (!isBuyers) return role;
    return role === 'name' && (party || !isShop) ? 'buyerName' : 'unused';
  }
  return columns.map((column) => ({ ...column, role: roleOf(column) }));
}
