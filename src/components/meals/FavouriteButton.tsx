import type { StyleProp, ViewStyle } from 'react-native';
import type { Meal } from '../../domain/meals/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { favouriteToggled } from '../../store/meals/mealsSlice';
import { selectFavouriteIds } from '../../store/meals/selectors';
import { IconButton } from '../IconButton';

interface FavouriteButtonProps {
  meal: Meal;
  /** Omits the background and the border. */
  plain?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FavouriteButton({ meal, ...buttonProps }: FavouriteButtonProps) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const isFavourite = useAppSelector(state => selectFavouriteIds(state).has(meal.id));
  return (
    <IconButton
      role="switch"
      aria-checked={isFavourite}
      label={`Favourite ${meal.name}`}
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'favourite' : 'secondaryText'}
      onPress={() => {
        haptics.play('selection');
        dispatch(favouriteToggled(meal.id));
      }}
      {...buttonProps}
    />
  );
}
