import { useEffect, useState } from 'react';
import type { ScreenProps } from '../../app/routes.ts';
import { useSettled } from '../../components/use-settled.ts';
import { serverNow } from '../../services/server/clock.ts';
import type { CalculationProps } from './calculation.ts';
import { linkParamsOf, openLink, type OpenedLink } from './link.ts';

/** Browsers limit how often the address may change, so it waits for a pause in typing. */
const ADDRESS_PAUSE_MS = 300;

/** The calculation, which starts from the screen's link and is written back to it. */
export function useCalculation({
  route,
  navigation,
}: ScreenProps<'Calculator'>): OpenedLink & CalculationProps {
  const [state, setState] = useState(() => openLink(route.params ?? {}, serverNow()));
  const settled = useSettled(state.calculation, ADDRESS_PAUSE_MS);
  useEffect(() => navigation.replaceParams(linkParamsOf(settled)), [navigation, settled]);

  // Params that this screen did not write come from a link opened while it was showing.
  const params = JSON.stringify(route.params ?? {});
  const [seenParams, setSeenParams] = useState(params);
  if (params !== seenParams) {
    setSeenParams(params);
    if (params !== JSON.stringify(linkParamsOf(settled)))
      setState(openLink(route.params ?? {}, serverNow()));
  }

  return {
    ...state,
    onChange: (changes) =>
      setState(({ calculation }) => ({
        calculation: { ...calculation, ...changes },
        unreadable: [],
      })),
  };
}
