import { toImageName } from '../constants/images';
import { getMealArtwork } from '../domain/meals/artwork';
import type { Recipe } from '../domain/meals/types';
import { ArtworkScene, ArtworkTile } from './Artwork';

export function MealThumbnail({ recipe, size = 52 }: { recipe: Recipe; size?: number }) {
  const [mainName = ''] = getMealArtwork(recipe);
  return <ArtworkTile name={toImageName(mainName)} size={size} tint={`${recipe.type}Tint`} />;
}

interface MealPictureProps {
  recipe: Recipe;
  height: number;
  borderRadius?: number;
}

export function MealPicture({ recipe, ...sceneProps }: MealPictureProps) {
  const names = getMealArtwork(recipe).map(toImageName);
  return <ArtworkScene names={names} tint={`${recipe.type}Tint`} {...sceneProps} />;
}
