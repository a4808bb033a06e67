export const ImpactFeedbackStyle = { Light: 'light', Medium: 'medium', Heavy: 'heavy' };

/** The style of each impact that was played, oldest first. */
export const impacts = [];

export const impactAsync = async (style) => void impacts.push(style);
