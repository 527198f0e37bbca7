export { ColorTotalRow, type ColorTotalRowProps, formatColorTotal } from './components/color-total-row';
export { CountsScreen } from './components/counts-screen';
export { StoredCountsScreen } from './components/stored-counts-screen';
