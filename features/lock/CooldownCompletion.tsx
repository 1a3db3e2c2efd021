import { useEffect } from 'react';

import { useServices } from '../../hooks/useServices';
import { completeCooldown } from './lockStore';
import { useCooldownSeconds } from './useCooldownSeconds';

/** Stores the end of a cool-down, also when no pattern prompt is open. Mount it only during one. */
export function CooldownCompletion(): null {
  const services = useServices();
  const isOver = useCooldownSeconds() === 0;
  useEffect(() => {
    if (isOver) void completeCooldown(services);
  }, [isOver, services]);
  return null;
}
