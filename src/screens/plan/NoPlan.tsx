import type { ReactNode } from 'react';
import { ArtworkTile } from '../../components/Artwork';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { RepeatWeekButton } from '../../components/weekPlan/RepeatWeekButton';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectLastStartedPlan } from '../../store/weekPlans/selectors';

const STEPS = [
  {
    image: 'pot-of-food',
    title: 'Pick your meals',
    subtitle: 'Choose the ones you look forward to.',
  },
  { image: 'robot', title: 'Ask your assistant', subtitle: 'Copy one prompt into any AI chat.' },
  {
    image: 'shopping-cart',
    title: 'Paste its reply',
    subtitle: 'Get your week, shopping list and prep.',
  },
] as const;

/** `children` is the button that starts the wizard. */
export function NoPlan({ children }: { children: ReactNode }) {
  const lastPlan = useAppSelector(selectLastStartedPlan);
  return (
    <>
      <EmptyState
        images={['spiral-calendar', 'spaghetti', 'banana']}
        title="Nothing planned yet"
        message="Get seven days of meals that hit your targets."
      >
        {children}
        {lastPlan && <RepeatWeekButton source={lastPlan} />}
      </EmptyState>
      <ListCard>
        {STEPS.map(({ image, ...text }) => (
          <ListRow key={image} leading={<ArtworkTile name={image} size={44} />} {...text} />
        ))}
      </ListCard>
    </>
  );
}
