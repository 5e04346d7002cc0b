export { PasteListScreen } from '../../features/booking/PasteListScreen.tsx';
export { QuoteScreen } from '../../features/booking/QuoteScreen.tsx';
export { StopDetailsScreen } from '../../features/booking/StopDetailsScreen.tsx';
export { StopsScreen } from '../../features/booking/StopsScreen.tsx';
export { VehicleScreen } from '../../features/booking/VehicleScreen.tsx';
export { CalculatorScreen } from '../../features/calculator/CalculatorScreen.tsx';
export { ChangeOrderScreen } from '../../features/change/ChangeOrderScreen.tsx';
