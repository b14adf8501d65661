import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button, Text } from '../../../components/ui';
import { DEFAULT_CONDITIONS } from '../../fakes/device';
import type { Preview } from '../../preview';
import { ChipRow, ChoiceRow, SwitchRow } from './ControlRows';

const PERMISSION_OPTIONS = {
  Allowed: 'granted',
  'Not asked': 'undetermined',
  Denied: 'denied',
} as const;

const LOCATION_OPTIONS = {
  Always: 'always',
  'While using': 'foreground',
  Approximate: 'approximate',
  'Not asked': 'undetermined',
  Denied: 'denied',
  'Services off': 'disabled',
} as const;

const RECOGNITION_OPTIONS = {
  'On device': 'supported',
  'No model': 'model_missing',
  Unsupported: 'unsupported',
} as const;

export function PhoneControls({ preview }: { preview: Preview }): ReactElement {
  const { setConditions } = preview.handle;
  const device = useStore(preview.device);
  const sharedItems = [...device.sharedTexts, ...device.sharedFiles.map(({ name }) => name)];

  return (
    <>
      <SwitchRow
        label="Online"
        value={device.isOnline}
        onChange={(isOnline) => setConditions({ isOnline })}
      />
      <Button
        variant="secondary"
        size="small"
        icon="power"
        label="Force-quit and reopen"
        onPress={() => void reloadAppAsync()}
      />
      {sharedItems.length > 0 && (
        <ChipRow label="Sent to the share sheet">
          <Text selectable>{sharedItems.join('\n')}</Text>
        </ChipRow>
      )}
      <ChoiceRow
        label="Location"
        options={LOCATION_OPTIONS}
        value={device.locationPermission}
        onChange={(locationPermission) => setConditions({ locationPermission })}
      />
      <ChoiceRow
        label="Microphone"
        options={PERMISSION_OPTIONS}
        value={device.microphonePermission}
        onChange={(microphonePermission) => setConditions({ microphonePermission })}
      />
      <ChoiceRow
        label="Speech recognition"
        options={RECOGNITION_OPTIONS}
        value={device.recognitionSupport}
        onChange={(recognitionSupport) => setConditions({ recognitionSupport })}
      />
      <ChoiceRow
        label="Health data"
        options={{ ...PERMISSION_OPTIONS, None: 'unavailable' } as const}
        value={device.heartRatePermission}
        onChange={(heartRatePermission) => setConditions({ heartRatePermission })}
      />
      <ChoiceRow
        label="Battery"
        options={{ Full: DEFAULT_CONDITIONS.batteryLevel, Half: 0.45, Low: 0.12 }}
        value={device.batteryLevel}
        onChange={(batteryLevel) => setConditions({ batteryLevel })}
      />
      <SwitchRow
        label="Low power mode"
        value={device.isLowPowerMode}
        onChange={(isLowPowerMode) => setConditions({ isLowPowerMode })}
      />
    </>
  );
}
