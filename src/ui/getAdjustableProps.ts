import type { ViewProps } from 'react-native';

import { clampValue } from '@/domain/math';

export interface AdjustableOptions {
  label: string;
  value: number;
  /** The value as a screen reader announces it. */
  valueText?: string;
  minimum: number;
  maximum: number;
  /** The change for one arrow key press or screen-reader swipe. */
  step: number;
  onChange: (value: number) => void;
  disabled?: boolean;
}

const STEP_COUNTS: Partial<Record<string, number>> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
  End: Infinity,
  Home: -Infinity,
};

/** Returns the props that make a dragged control work by keyboard and with a screen reader. */
export function getAdjustableProps(options: AdjustableOptions): ViewProps {
  const { label, value, valueText, minimum, maximum, step, onChange, disabled = false } = options;

  function applyCommand(commandName: string): boolean {
    const stepCount = STEP_COUNTS[commandName];
    if (disabled || stepCount === undefined) return false;
    onChange(clampValue(value + stepCount * step, minimum, maximum));
    return true;
  }

  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    tabIndex: disabled ? -1 : 0,
    'aria-label': label,
    'aria-disabled': disabled,
    'aria-valuemin': minimum,
    'aria-valuemax': maximum,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: (event) => applyCommand(event.nativeEvent.actionName),
    onKeyDown(event) {
      if (applyCommand(event.nativeEvent.key)) event.preventDefault();
    },
  };
}
