import { createContext, useContext } from 'react';

export const ChoicesContext = createContext(null);

/**
 * `await choose({ title, message?, cancelLabel?, options })` shows a sheet and resolves to the
 * chosen option's value, or to undefined. An option is `{ value, label, icon?, danger?, selected? }`.
 * A `confirmLabel` takes the place of `cancelLabel`, as a button that answers true.
 * `renderBody(answer)` draws other ways to answer, above the options.
 */
export const useChoose = () => useContext(ChoicesContext);
