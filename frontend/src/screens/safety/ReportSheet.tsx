import { Fragment, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { ReportReason, ReportTargetType } from '../../api/generated/schema';
import { Button } from '../../components/Button';
import { DividedList } from '../../components/DividedList';
import { Divider } from '../../components/Divider';
import { FieldError } from '../../components/FieldError';
import { RadioRow } from '../../components/RadioRow';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { getServices } from '../../services/services';
import {
  closeReportSheet,
  submitReport,
  updateReportDraft,
  useReportStore,
  type ReportDraft,
} from '../../store/reportStore';
import { useMe } from '../../store/sessionStore';
import { spacing } from '../../theme';
import { getMemberName } from '../../utils/memberName';
import { toOptions } from '../../utils/options';
import { countCodePoints } from '../../utils/text';
import { BlockOffer } from './BlockOffer';

const REASON_OPTIONS = toOptions<ReportReason>({
  spam_scam: 'Spam or scam',
  harassment: 'Harassment',
  nudity: 'Nudity',
  fake_profile: 'Fake profile',
  underage: 'Underage',
  other: 'Other',
});

const CONTENT_TITLES: Record<Exclude<ReportTargetType, 'profile'>, string> = {
  photo: 'Report this photo',
  message: 'Report this message',
  roomMessage: 'Report this message',
  cityBubble: 'Report this message',
};

function ReportForm({ draft }: { draft: ReportDraft }): ReactElement {
  const { target, reason } = draft;
  const { maxReportNoteLength } = useMe().limits;
  // The sheet's portal renders one frame late, which would move the caret of an input controlled from outside it.
  const [note, setNote] = useState(draft.note);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isNoteTooLong = countCodePoints(note) > maxReportNoteLength;

  function handleNoteChange(text: string): void {
    setNote(text);
    updateReportDraft({ note: text });
  }

  function handleSubmit(): void {
    if (!useReportStore.getState().isSheetOpen) return;
    if (reason === null || isNoteTooLong) {
      setHasSubmitted(true);
    } else {
      Keyboard.dismiss();
      submitReport(target, reason, note);
    }
  }

  return (
    <>
      <View style={styles.reasons}>
        <DividedList role="radiogroup" aria-label="Reason">
          {REASON_OPTIONS.map(({ value, label }) => (
            <Fragment key={value}>
              <Divider />
              <RadioRow
                label={label}
                isSelected={value === reason}
                onPress={() => updateReportDraft({ reason: value })}
              />
            </Fragment>
          ))}
        </DividedList>
        <FieldError message={hasSubmitted && reason === null ? 'Choose a reason.' : undefined} />
      </View>
      <TextField
        label="Tell us more"
        isOptional
        multiline
        value={note}
        onChangeText={handleNoteChange}
        maxCodePoints={maxReportNoteLength}
        error={isNoteTooLong ? `Keep it to ${maxReportNoteLength} characters.` : undefined}
        inputComponent={getServices().SheetTextInput}
      />
      <Button label="Submit report" onPress={handleSubmit} />
    </>
  );
}

export function ReportSheet(): ReactElement | null {
  const { draft, isSheetOpen, step } = useReportStore();
  if (draft === null) return null;
  const { target } = draft;

  if (step === 'blockOffer') {
    return (
      <Sheet isOpen={isSheetOpen} onClose={closeReportSheet} title={`Block ${getMemberName(target)} too?`}>
        <BlockOffer member={target} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen={isSheetOpen}
      onClose={closeReportSheet}
      title={target.targetType === 'profile' ? `Report ${getMemberName(target)}` : CONTENT_TITLES[target.targetType]}
      subtitle="Only our moderators see this."
    >
      <ReportForm key={target.targetId} draft={draft} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { marginVertical: -spacing.sm },
});
