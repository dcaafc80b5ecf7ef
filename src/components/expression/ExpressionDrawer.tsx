import type { ReactNode } from 'react';

import type { SnapshotProps } from '@/src/context/useEngineSnapshot';
import { useSetting } from '@/src/context/useSetting';

import { BreathCard, ReverbCard, VibratoCard } from './ExpressionCards';
import { TestNoteButton } from './TestNoteButton';
import { Button } from '../controls/Button';
import { Sheet } from '../controls/Sheet';

interface ExpressionDrawerProps extends SnapshotProps {
  /** What the button shows: everything, which includes the reverb space, or one part. */
  buttonContent: 'all' | 'label' | 'icon';
}

/** The secondary controls of narrow screens, and the button that opens them. */
export function ExpressionDrawer({ snapshot, buttonContent }: ExpressionDrawerProps): ReactNode {
  const [isOpen, setIsOpen] = useSetting('expressionDrawerOpen');
  const [reverbSpace] = useSetting('reverbSpace');
  const spaceName = reverbSpace === 'Off' ? 'Dry' : reverbSpace;

  return (
    <>
      <Button
        detail={buttonContent === 'all' ? spaceName : undefined}
        icon={buttonContent === 'label' ? undefined : 'tune-variant'}
        isIconOnly={buttonContent === 'icon'}
        label="Expression"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          action={<TestNoteButton snapshot={snapshot} />}
          onClose={() => setIsOpen(false)}
          title="Expression"
        >
          <BreathCard />
          <VibratoCard />
          <ReverbCard />
        </Sheet>
      )}
    </>
  );
}
