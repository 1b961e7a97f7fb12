import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

/** A phone without a motor stays still. */
const ignore = () => {};

export const feelTick = () => void selectionAsync().catch(ignore);
export const feelVerdict = (correct: boolean) =>
  void notificationAsync(correct ? NotificationFeedbackType.Success : NotificationFeedbackType.Error).catch(ignore);
