import { createContext, type Dispatch, type SetStateAction } from "react";

/** Sets the form's count of fields whose text failed to save. */
export const UnsavedTextContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);
