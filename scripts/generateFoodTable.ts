import { createFoodTable, FOOD_TABLE_PATH } from './foodTable';
import { updateGeneratedFile } from './generatedFile';

void updateGeneratedFile(FOOD_TABLE_PATH, createFoodTable(), 'generate:food-table');
