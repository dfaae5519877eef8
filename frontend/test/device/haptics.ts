/** Every vibration so far: 'heavy' for an accepted code, 'error' for a refused one. */
export const vibrations = [];

export const ImpactFeedbackStyle = { Light: 'light', Medium: 'medium', Heavy: 'heavy' };
export const NotificationFeedbackType = { Success: 'success', Warning: 'warning', Error: 'error' };

export const impactAsync = async (kind) => void vibrations.push(kind);
export const notificationAsync = impactAsync;
