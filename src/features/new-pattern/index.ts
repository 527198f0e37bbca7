export { NewPatternScreen } from './components/new-pattern-screen';
export { BeadShapeRow, BeadSizeRow, GridTypeRow, RowOffsetRow, StitchRow } from './components/stitch-setting-rows';
