import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useStore } from 'zustand';

import { colors, radii, sizes, spacing, typography } from '../../../theme';
import { DEFAULT_CONDITIONS } from '../../fakes/device';
import type { Preview } from '../../preview';
import { ChoiceRow, SwitchRow } from './ControlRows';

const SAMPLE_TRANSCRIPTS = {
  Aid: DEFAULT_CONDITIONS.transcript,
  Hill: 'Any hills coming up?',
  Pace: "How's my pace?",
  Finish: 'What time will I finish in?',
  Dizzy: 'I feel dizzy',
};

export function AudioControls({ preview }: { preview: Preview }): ReactElement {
  const { setConditions, setControls } = preview.handle;
  const device = useStore(preview.device);
  const isSoundOn = useStore(preview.simulator.store, (state) => state.isSoundOn);

  return (
    <>
      <ChoiceRow
        label="What the mic hears"
        options={SAMPLE_TRANSCRIPTS}
        value={device.transcript}
        onChange={(transcript) => setConditions({ transcript })}
      />
      <TextInput
        aria-label="Transcript"
        value={device.transcript}
        onChangeText={(transcript) => setConditions({ transcript })}
        style={styles.input}
      />
      <SwitchRow
        label="Speak callouts aloud"
        value={isSoundOn}
        onChange={(value) => setControls({ isSoundOn: value })}
      />
      <SwitchRow
        label="Music"
        value={device.isMusicPlaying}
        onChange={(isMusicPlaying) => setConditions({ isMusicPlaying })}
      />
      <SwitchRow
        label="Headphones"
        value={device.hasHeadphones}
        onChange={(hasHeadphones) => setConditions({ hasHeadphones })}
      />
      <SwitchRow
        label="On a phone call"
        value={device.isOnPhoneCall}
        onChange={(isOnPhoneCall) => setConditions({ isOnPhoneCall })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    color: colors.text,
  },
});
