import type { ReminderKind } from './types';

/** `label` names the reminder in Settings and its Android channel. The rest is its notification. */
export const REMINDER_TEXTS: Record<ReminderKind, { label: string; title: string; body: string }> =
  {
    meal: {
      label: 'Meals',
      title: 'Time for a helping',
      body: 'See what’s next on today’s plan and tick it off.',
    },
    weighIn: {
      label: 'Weigh-in',
      title: 'Step on the scale',
      body: 'A quick weigh-in keeps your targets right.',
    },
    workout: {
      label: 'Workout',
      title: 'It’s a training day',
      body: 'Your next session is ready when you are.',
    },
  };
