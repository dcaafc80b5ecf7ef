import * as Haptics from 'expo-haptics';

/** Marks a choice or a step. */
export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

/** Marks a completed action, such as a reset or Learn. */
export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
