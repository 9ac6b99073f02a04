export const ImpactFeedbackStyle = { Heavy: 'heavy' };
export const NotificationFeedbackType = { Warning: 'warning' };

export const impactAsync = jest.fn(async () => undefined);
export const notificationAsync = jest.fn(async () => undefined);
export const selectionAsync = async () => undefined;
