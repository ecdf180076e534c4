import type { Outcome } from '@cahier/core/practice/check-reply';
import { haptic } from '../../platform/haptics';

export function feelOutcome(outcome: Outcome): void {
  if (outcome !== 'open') haptic(outcome === 'right' ? 'success' : 'error');
}
