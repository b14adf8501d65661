import { createContext } from 'react';
import { sizes } from '../../theme';

/** The minimum width and height of a control, in points. The navigator raises it during a run. */
export const TouchTargetContext = createContext<number>(sizes.touchTarget);
