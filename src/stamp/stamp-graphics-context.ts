import { createContext } from 'react';

import type { StampGraphics } from './stamp-graphics';

/** Null until the stamp's fonts are loaded. */
export const StampGraphicsContext = createContext<StampGraphics | null>(null);
