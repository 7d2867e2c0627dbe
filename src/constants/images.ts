import { FOOD_IMAGES } from './foodImages';
import { INTERFACE_IMAGES } from './interfaceImages';

export const IMAGES = { ...FOOD_IMAGES, ...INTERFACE_IMAGES };
export type ImageName = keyof typeof IMAGES;

function isImageName(name: string): name is ImageName {
  return Object.hasOwn(IMAGES, name);
}

/** Narrows a name from stored or bundled data. An unknown name gives an empty plate. */
export function toImageName(name: string): ImageName {
  return isImageName(name) ? name : 'fork-and-knife-with-plate';
}
