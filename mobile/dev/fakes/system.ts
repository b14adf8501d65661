import type { Platform } from '../../platform';
import type { MapRenderer } from '../../platform/map';
import { subscribeToField, type FakeDevice } from './device';

/** A renderer without a map token, so the app draws its SVG map. */
export function createFakeMapRenderer(device: FakeDevice): MapRenderer {
  const getOtherNames = (name: string): string[] =>
    device.getState().tilePackNames.filter((packName) => packName !== name);
  return {
    MapView: null,
    listTilePacks: async () => device.getState().tilePackNames,
    downloadTilePack: async (name) =>
      device.setState({ tilePackNames: [...getOtherNames(name), name] }),
    deleteTilePack: async (name) => device.setState({ tilePackNames: getOtherNames(name) }),
  };
}

type SystemServices = Pick<
  Platform,
  | 'appState'
  | 'battery'
  | 'filePicker'
  | 'haptics'
  | 'ids'
  | 'keepAwake'
  | 'locale'
  | 'sharing'
  | 'systemSettings'
>;

export function createFakeSystemServices(device: FakeDevice): SystemServices {
  const addKeepAwakeLocks = (count: number): void =>
    device.setState((state) => ({ keepAwakeLockCount: state.keepAwakeLockCount + count }));

  return {
    appState: {
      isForeground: () => device.getState().isForeground,
      subscribe: (listener) => subscribeToField(device, 'isForeground', listener),
    },
    battery: {
      async getStatus() {
        const { batteryLevel, isLowPowerMode } = device.getState();
        return { level: batteryLevel, isCharging: false, isLowPowerMode };
      },
    },
    filePicker: { pickFile: async () => device.getState().pickedFile },
    haptics: { playPattern: () => undefined },
    ids: { createUuid: () => crypto.randomUUID() },
    keepAwake: {
      acquireLock() {
        addKeepAwakeLocks(1);
        return () => addKeepAwakeLocks(-1);
      },
    },
    locale: { getDistanceUnits: () => device.getState().localeUnits },
    sharing: {
      shareText: async (text) =>
        device.setState(({ sharedTexts }) => ({ sharedTexts: [...sharedTexts, text] })),
      shareFile: async (file) =>
        device.setState(({ sharedFiles }) => ({ sharedFiles: [...sharedFiles, file] })),
      deleteSharedFiles: async () => device.setState({ sharedFiles: [] }),
    },
    systemSettings: { openPage: async (page) => device.setState({ openedSettingsPage: page }) },
  };
}
