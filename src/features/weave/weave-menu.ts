import CaseUpper from 'lucide-react-native/icons/case-upper';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { requestConfirmation } from '@/components/overlays/dialog';
import { openMenu } from '@/components/overlays/menu';
import { showToast } from '@/components/overlays/toast';
import { INITIAL_PROGRESS, markEarlierRowsDone } from '@/domain/weave/progress';

import { openRowPicker } from './components/row-picker';
import { useWeaveSettings } from './store';
import type { WeaveSession } from './weave-session';

async function confirmRestart({ updateProgress }: WeaveSession): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: 'Start over?',
    message: 'Every row goes back to not done. The pattern itself stays as it is.',
    confirmLabel: 'Start over',
    isDestructive: true,
  });
  if (isConfirmed) updateProgress(() => INITIAL_PROGRESS);
}

export function openWeaveMenu(session: WeaveSession): void {
  const { progress, updateProgress } = session;
  const { hasSymbols } = useWeaveSettings.getState();
  openMenu('Weaving options', [
    { label: 'Jump to a row', icon: ListOrdered, onPress: () => openRowPicker(session) },
    {
      label: 'Mark all earlier rows done',
      icon: ListChecks,
      isDisabled: markEarlierRowsDone(progress).doneRows.length === progress.doneRows.length,
      onPress: () => {
        updateProgress(markEarlierRowsDone);
        showToast('Earlier rows marked done', { label: 'Undo', onPress: () => updateProgress(() => progress) });
      },
    },
    {
      label: hasSymbols ? 'Hide symbols on the chart' : 'Show symbols on the chart',
      icon: CaseUpper,
      onPress: () => useWeaveSettings.setState({ hasSymbols: !hasSymbols }),
    },
    { label: 'Start over', icon: RotateCcw, isDestructive: true, onPress: () => void confirmRestart(session) },
  ]);
}
