import { writeFileSync } from 'node:fs';

import { createFoodTable, FOOD_TABLE_PATH } from './foodTable';

writeFileSync(FOOD_TABLE_PATH, createFoodTable());
console.log(`Wrote ${FOOD_TABLE_PATH}`);
