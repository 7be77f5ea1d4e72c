import { createContext } from 'react';

/** True beneath a cover such as the app lock, above which a native modal would otherwise stay. */
export const AreModalsHiddenContext = createContext(false);
