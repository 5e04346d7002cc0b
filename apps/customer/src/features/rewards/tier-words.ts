import { formatCount, tierProgress } from '@hantar/core';

/** "3,760 more to Gold" */
export function nextTierLine(lifetimePoints: number): string {
  const progress = tierProgress(lifetimePoints);
  if (!progress) return 'You are at the top tier';
  return `${formatCount(progress.pointsToGo)} more to ${progress.next}`;
}
