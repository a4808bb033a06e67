/** The screen stays on while this holds a tag. */
export const keepAwakeTags = new Set();

export const activateKeepAwakeAsync = async (tag) => void keepAwakeTags.add(tag);
export const deactivateKeepAwake = async (tag) => void keepAwakeTags.delete(tag);
