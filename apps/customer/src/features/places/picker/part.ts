import { AwaitedScreen } from '../../../components/AwaitedScreen.tsx';
import { onDemand } from '../../../components/on-demand.tsx';

/** The search is in the first load. These steps are not, as they bring the map and form libraries. */
export const pickerSteps = onDemand(() => import('./later-steps.ts'), AwaitedScreen);

export const PinStep = pickerSteps.component('PinStep');
export const WordingStep = pickerSteps.component('WordingStep');
