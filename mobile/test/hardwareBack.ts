import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Call before rendering. The returned function presses back and says whether the app handled it. */
export function mockHardwareBack(): () => boolean {
  const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return () => {
    let isHandled = false;
    const event = { type: 'hardwareBackPress', timeStamp: 0 };
    // Android calls the newest listener first.
    act(() => {
      isHandled = [...listeners].reverse().some((listener) => listener(event));
    });
    return isHandled;
  };
}
