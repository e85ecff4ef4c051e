import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DividedList } from '../../components/DividedList';
import { RowContent, type RowDescription } from '../../components/RowContent';
import { Sheet } from '../../components/Sheet';
import { useHasCall } from '../../store/calls/callStore';
import { acknowledgeScamWarning, useNextScamWarning } from '../../store/scamWarningStore';

const ADVICE: readonly RowDescription[] = [
  { icon: 'cash-outline', label: 'Don’t send money', subtitle: 'That includes gift cards, wire transfers and crypto.' },
  { icon: 'hand-left-outline', label: 'Stop replying', subtitle: 'They may try to reach you by text or email.' },
  {
    icon: 'call-outline',
    label: 'Already paid?',
    subtitle: 'Call your bank right away, then report it at ReportFraud.ftc.gov.',
  },
];

/** Warns that a correspondent was suspended for a scam. */
export function ScamWarningSheet(): ReactElement | null {
  const nextWarning = useNextScamWarning();
  const isOpen = !useHasCall() && nextWarning !== undefined;
  // The last warning stays rendered while the sheet closes.
  const [warning, setWarning] = useState(nextWarning);
  if (nextWarning !== undefined && nextWarning !== warning) setWarning(nextWarning);
  if (warning === undefined) return null;

  const handleClose = () => acknowledgeScamWarning(warning.id);
  const subject = warning.displayName === null ? 'someone' : `${warning.displayName}, a member`;

  return (
    <Sheet key={warning.id} isOpen={isOpen} onClose={handleClose} title="A safety warning">
      <AppText>{`We suspended ${subject} you exchanged messages with, for running a scam.`}</AppText>
      <DividedList>
        {ADVICE.map((row) => (
          <RowContent key={row.label} {...row} />
        ))}
      </DividedList>
      <Button label="I understand" onPress={handleClose} />
    </Sheet>
  );
}
