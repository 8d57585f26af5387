/** A ref callback for a control that replaces the one that had the keyboard focus. */
export function focusOnMount(control: { focus(): void } | null): void {
  control?.focus();
}
