import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { MAX_GRID_SIZE } from '@/domain/pattern/types';
import type { ImageSize } from '@/domain/photo/image';
import { findMaxWidth, type PhotoGridOptions, planPhotoGrid } from '@/domain/photo/photo-grid';
import { isPaidPlan } from '@/domain/plans/limits';
import { formatCount } from '@/domain/text';
import { usePlan } from '@/stores/session';

import { getMaxGridSize } from '../settings';

interface SizeNoticeProps {
  imageSize: ImageSize;
  options: PhotoGridOptions;
  onChangeWidth: (width: number) => void;
  onCrop: () => void;
}

/** Appears when the grid exceeds the plan's or the app's limit, and offers the largest width that fits. */
export function SizeNotice({ imageSize, options, onChangeWidth, onCrop }: SizeNoticeProps): ReactNode {
  const plan = usePlan();
  const maxGridSize = getMaxGridSize(plan);
  const { width, height } = planPhotoGrid(imageSize, options);
  if (Math.max(width, height) <= maxGridSize) return null;
  const maxWidth = findMaxWidth(imageSize, options, maxGridSize);
  return (
    <Notice
      tone="warning"
      message={
        isPaidPlan(plan)
          ? `This would be ${formatCount(height, 'row')} tall. A pattern holds up to ${MAX_GRID_SIZE}.`
          : `The Free plan goes up to ${maxGridSize} beads each way.`
      }
      action={
        maxWidth === null
          ? { label: 'Crop again', onPress: onCrop }
          : { label: `Use ${maxWidth} wide`, onPress: () => onChangeWidth(maxWidth) }
      }
    />
  );
}
