export { PinStep } from './PinStep.tsx';
export { WordingStep } from './WordingStep.tsx';
