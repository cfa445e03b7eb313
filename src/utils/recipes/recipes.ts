import type { Template } from '../model/template';
import { DMA_RECIPE } from './dma';
import { EVENTS_RECIPE } from './events';
import { GPIO_RECIPE } from './gpio';
import { MEMORY_ATTRIBUTES_RECIPE } from './memoryAttributes';
import { MESSAGE_HEADER_RECIPE } from './messageHeader';
import { POWER_CONTROL_RECIPE } from './powerControl';
import { SENSOR_STATUS_RECIPE } from './sensorStatus';
import { SERIAL_FRAME_RECIPE } from './serialFrame';

export const RECIPES: readonly Template[] = [
  GPIO_RECIPE,
  SERIAL_FRAME_RECIPE,
  DMA_RECIPE,
  SENSOR_STATUS_RECIPE,
  MESSAGE_HEADER_RECIPE,
  MEMORY_ATTRIBUTES_RECIPE,
  EVENTS_RECIPE,
  POWER_CONTROL_RECIPE,
];

export function findRecipe(recipeId: string): Template | undefined {
  return RECIPES.find((recipe) => recipe.id === recipeId);
}
