export { NewPatternScreen } from './components/new-pattern-screen';
export { BeadShapeRow, BeadSizeRow, GridTypeRow, RowOffsetRow, StitchRow } from './components/weave-rows';
