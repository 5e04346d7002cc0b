export { GestureFoil as ScratchFoil } from './GestureFoil.tsx';
