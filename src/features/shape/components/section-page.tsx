import { type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';

import { SegmentedControl, type SegmentOption } from '@/components/segmented-control';
import { decodeSection, encodeSection, type SectionDiff } from '@/domain/editor/section-diff';
import type { Editor } from '@/domain/editor/types';
import { type Section, SECTION_SHAPES } from '@/domain/pattern/types';
import { beginMaskStroke, type MaskBrush } from '@/domain/shape/mask-tool';
import { changeSectionRows, changeSectionShape, type RowRange, setSection } from '@/domain/shape/sections';

import { EditPage, type PageProps } from './edit-page';
import { FieldRow, Hint, StepperField } from './fields';
import { createRowMark, usePublishCanvasState } from '../canvas/canvas-state';
import { CELL_SIZES, useFitViewport } from '../canvas/use-fit-viewport';
import { SECTION_SHAPE_LABELS } from '../labels';
import { usePendingValues } from '../use-pending-values';

const SHAPE_OPTIONS = SECTION_SHAPES.map((shape) => ({ value: shape, label: SECTION_SHAPE_LABELS[shape] }));
const BRUSH_OPTIONS: SegmentOption<MaskBrush>[] = [
  { value: 'cut', label: 'Cut away' },
  { value: 'restore', label: 'Put back' },
];

/** The rows are apart from the section, so that a row number typed on the way to another crops no mask. */
interface SectionValues extends RowRange {
  /** Relative to the initial section, because every stroke adds a step that holds it. */
  sectionDiff: SectionDiff;
  /** The end that stays in view if the section is too tall to fit. */
  visibleEnd: 'top' | 'bottom';
}

interface MaskControlsProps {
  editor: Editor;
  section: Section;
  onPaint: (section: Section) => void;
}

/** While it is mounted, a drag on the canvas paints the mask of `section`. */
function MaskControls({ editor, section, onPaint }: MaskControlsProps): ReactNode {
  const [brush, setBrush] = useState<MaskBrush>('cut');
  const beginStroke = useEffectEvent(() => beginMaskStroke(editor, section, brush, onPaint));
  useEffect(() => {
    editor.store.setState({ overrideTool: () => beginStroke() });
    return () => {
      editor.cancelGesture();
      editor.store.setState({ overrideTool: null });
    };
  }, [editor]);
  return (
    <>
      <Hint text="Drag over the framed rows. Two fingers move the chart." />
      <SegmentedControl label="Brush" options={BRUSH_OPTIONS} value={brush} onChange={setBrush} />
    </>
  );
}

export function SectionPage({ initialSection, ...props }: PageProps & { initialSection: Section }): ReactNode {
  const { editor, controller, pattern } = props;
  const [values, changeValues] = usePendingValues<SectionValues>(editor, () => ({
    sectionDiff: encodeSection(initialSection, [initialSection]),
    startRow: initialSection.startRow,
    endRow: initialSection.endRow,
    visibleEnd: 'top',
  }));
  const section = useMemo(() => {
    const { startRow, endRow } = values;
    const shapedSection = decodeSection(values.sectionDiff, [initialSection]);
    return changeSectionRows(pattern, shapedSection, { startRow, endRow: Math.max(endRow, startRow) });
  }, [pattern, initialSection, values]);
  const result = useMemo(() => setSection(pattern, section), [pattern, section]);
  const isCustom = section.shape === 'custom';
  const mark = createRowMark(section);
  usePublishCanvasState({ mark, editedSection: section });
  useFitViewport(editor, controller, {
    mark,
    alignY: values.visibleEnd === 'top' ? 0 : 1,
    minCellSize: isCustom ? CELL_SIZES.paintable : CELL_SIZES.visible,
  });

  function changeSection(changedSection: Section, visibleEnd = values.visibleEnd): void {
    changeValues({ sectionDiff: encodeSection(changedSection, [initialSection]), visibleEnd });
  }

  return (
    <EditPage {...props} title={pattern.sections.includes(initialSection) ? 'Section' : 'New section'} result={result}>
      <SegmentedControl
        label="Shape"
        options={SHAPE_OPTIONS}
        value={section.shape}
        onChange={(shape) => changeSection(changeSectionShape(pattern, section, shape))}
      />
      {isCustom ? (
        <MaskControls editor={editor} section={section} onPaint={changeSection} />
      ) : (
        <FieldRow>
          <StepperField
            label={section.shape === 'taper' ? 'Top width' : 'Width'}
            min={1}
            max={pattern.width}
            value={section.width}
            onChange={(width) => changeSection({ ...section, width }, 'top')}
          />
          {section.shape === 'taper' && (
            <StepperField
              label="Bottom width"
              min={1}
              max={pattern.width}
              value={section.endWidth ?? section.width}
              onChange={(endWidth) => changeSection({ ...section, endWidth }, 'bottom')}
            />
          )}
        </FieldRow>
      )}
      <FieldRow>
        <StepperField
          label="First row"
          min={1}
          max={pattern.height}
          value={section.startRow + 1}
          onChange={(rowNumber) => changeValues({ startRow: rowNumber - 1, visibleEnd: 'top' })}
        />
        <StepperField
          label="Last row"
          min={section.startRow + 1}
          max={pattern.height}
          value={section.endRow + 1}
          onChange={(rowNumber) => changeValues({ endRow: rowNumber - 1, visibleEnd: 'bottom' })}
        />
      </FieldRow>
    </EditPage>
  );
}
